/**
 * Prints a check's figures and faults. Any fault fails the command.
 * @param {string} figures @param {(string | false)[]} findings
 */
export function report(figures, findings) {
  const faults = findings.filter(Boolean);
  console.log(`${faults.length ? 'FAIL' : 'ok  '} ${figures}`);
  for (const fault of faults) console.log(`       ${fault}`);
  if (faults.length) process.exitCode = 1;
}
