import moment from 'moment';
import { countOf } from '../text/wording.js';

/** @param {number} time */
export const dateAndTime = (time) => moment(time).format('D MMMM YYYY, HH:mm');

/** @param {{ cards: number, reviews: number }} holdings */
export const cardsAndReviews = ({ cards, reviews }) =>
  `${countOf(cards, 'card')} and ${countOf(reviews, 'review')}`;

/** What the last restore took out of use. @param {{ at: number, holdings: Parameters<typeof cardsAndReviews>[0] }} replaced */
export const earlierData = ({ at, holdings }) =>
  `the earlier data that was set aside on ${dateAndTime(at)} (${cardsAndReviews(holdings)})`;
