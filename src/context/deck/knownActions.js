import { getFaces } from '../../data/content/faces.js';
import { saveKnown, undoKnown } from '../../data/learner/known.js';
import { changeDeck } from './deckActions.js';
import { readTrackItems } from './deckReads.js';

/**
 * @import { Item } from '../../core/item.js'
 * @import { Track } from '../../core/lessons/tracks.js'
 * @import { NewCard } from '../../core/review/card.js'
 */

// These change only cards with no grade since they were new, so the last grade's undo still holds.

/** Resolves with the items that it changed. @param {NewCard[] | Track} scope */
export const markKnown = (scope) =>
  changeDeck(async (_dispatch, _getState, { databases: { content, learner } }) => {
    const cards =
      typeof scope === 'string'
        ? await getFaces(content, await readTrackItems(content, scope))
        : scope;
    const { added, marked } = await saveKnown(learner, cards, 'known', Date.now());
    return [...added, ...marked];
  });

/** @param {Item[] | Track} scope */
export const unmarkKnown = (scope) =>
  changeDeck(async (_dispatch, _getState, { databases: { content, learner } }) =>
    undoKnown(learner, typeof scope === 'string' ? await readTrackItems(content, scope) : scope),
  );
