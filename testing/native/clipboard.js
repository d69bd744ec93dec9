/** The native side of the clipboard. */
export const clipboard = {
  text: '',
  setString: (text) => void (clipboard.text = text),
  getString: async () => clipboard.text,
  addListener() {},
  removeListeners() {},
};
