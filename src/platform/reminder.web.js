// A browser cannot show a notification at a set time without a server, so none of these is called.
export const canRemind = false;

const unavailable = () => Promise.reject(new Error('A browser cannot schedule a reminder.'));

export {
  unavailable as askToNotify,
  unavailable as cancelReminder,
  unavailable as listenToReminder,
  unavailable as mayNotify,
  unavailable as openSystemSettings,
  unavailable as setReminder,
};
