const ADVICE = {
  foreign: 'This file is not a Kotoba Note backup. Choose one named like “kotoba-note-backup”.',
  cut: 'This backup is cut short. Copy or download it again, or choose another.',
  newer: 'This backup is from a newer version of Kotoba Note. Update the app, then try again.',
  damaged: 'This backup is damaged',
  large: 'This file is too large to be a backup',
};

/** Why a file cannot be restored, in words for the learner. */
export class BackupError extends Error {
  /** @param {keyof typeof ADVICE} kind @param {string} [detail] */
  constructor(kind, detail) {
    super(detail ? `${ADVICE[kind]}: ${detail}. Choose another.` : ADVICE[kind]);
  }
}
