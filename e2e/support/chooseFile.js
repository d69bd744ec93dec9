/** Gives Import a file with these contents. */
export async function chooseFile(learner, name, contents) {
  const chooser = learner.page.waitForEvent('filechooser');
  await learner.press('Choose a file');
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(contents) });
}
