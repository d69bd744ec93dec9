// Added to the setup by `npm run check:sqlite` only.
jest.mock('../../scripts/sqlite/nodeConnection.js', () => {
  const real = jest.requireActual('../../scripts/sqlite/nodeConnection.js');
  const { recorded } = jest.requireActual('../../scripts/oldSqlite/record.js');
  return {
    ...real,
    connect: (path, options) =>
      recorded(real.connect(path, options), path, process.env.SQL_RECORDINGS),
  };
});
