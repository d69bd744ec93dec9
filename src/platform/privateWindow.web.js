/** Whether the browser forbids files, as Firefox does in a private window. For page and worker. */
export const areFilesForbidden = async () =>
  navigator.storage.getDirectory().then(
    () => false,
    (error) => error.name === 'SecurityError',
  );
