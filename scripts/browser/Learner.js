import { expect } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';
import { DOUBLE_TAP_DISTANCE, DOUBLE_TAP_MS } from '../../src/components/ui/secondTap.js';

/** Uses the app as a person does, by the names of its controls. */
export class Learner {
  #lastTap = { x: 0, y: 0, at: -Infinity };

  /** @param {import('@playwright/test').Page} page */
  constructor(page) {
    this.page = page;
    this.searchBox = page.getByRole('searchbox');
    this.results = page.getByTestId('results').getByRole('button');
    this.cardsLeft = page.getByText(/^\d+ left$/).filter({ visible: true });
  }

  /** @param {string | RegExp} name */
  button = (name) => this.page.getByRole('button', { name, exact: true });

  /** @param {string | RegExp} name */
  press = (name) => this.tap(this.button(name).first());

  /**
   * Waits, as a person would, where a tap would be taken for the second half of a double tap.
   * @param {import('@playwright/test').Locator} control
   */
  async tap(control) {
    await control.hover();
    const box = await control.boundingBox();
    const [x, y] = box ? [box.x + box.width / 2, box.y + box.height / 2] : [0, 0];
    const last = this.#lastTap;
    if (Math.hypot(x - last.x, y - last.y) < 2 * DOUBLE_TAP_DISTANCE) {
      await setTimeout(Math.max(0, last.at + DOUBLE_TAP_MS - performance.now()));
    }
    await control.click();
    this.#lastTap = { x, y, at: performance.now() };
  }

  /** @param {string} name */
  tab = (name) => this.page.getByRole('tab', { name });

  /** @param {string} name */
  openTab = (name) => this.tap(this.tab(name));

  /** @param {string} name */
  choose = (name) => this.tap(this.page.getByRole('radio', { name }));

  /** Text on the screen in front. @param {string | RegExp} text */
  sees = (text) =>
    expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible({
      timeout: 60_000,
    });

  /** @param {string} label Such as "Cards due". @param {string | number} value */
  seesFigure = (label, value) =>
    expect(this.page.getByRole('group', { name: `${label}: ${value}`, exact: true })).toBeVisible();

  /** Opens the app for the first time, and accepts the defaults. @param {string} url */
  async start(url) {
    await this.page.goto(url);
    await this.sees('Start learning');
    await this.press('Start learning');
    await this.sees('No cards yet');
  }

  /** @param {string} text */
  async search(text) {
    await this.openTab('Dictionary');
    await this.searchBox.fill(text);
    await this.page.waitForURL(
      (url) => new URLSearchParams(url.search.split('?')[2]).get('q') === text,
    );
  }

  /** From an open lesson to its last page. */
  async readToTheEnd() {
    const place = this.page.getByText(/^\d+ \/ \d+$/);
    const [first, last] = (await place.innerText()).split(' / ').map(Number);
    for (let number = first + 1; number <= last; number += 1) {
      await this.page.keyboard.press('ArrowRight');
      await expect(place).toHaveText(`${number} / ${last}`);
    }
  }

  /** From Home, and back to it. */
  async takeNextLesson() {
    await this.press(/^(Start|Continue) lesson$/);
    await this.readToTheEnd();
    await this.press('Finish');
    await this.press('Skip to Home');
    await expect(this.tab('Home')).toBeVisible();
    // The address follows a moment later, and a reload before that would reopen the lesson.
    await expect(this.page).toHaveURL((url) => url.search === '');
  }

  /** One that Home does not offer today, by way of Learn. It ends on Home. @param {number} number */
  async takeLesson(number) {
    await this.openTab('Learn');
    await this.press(new RegExp(`^Lesson ${number}:`));
    await this.sees(new RegExp(`^Lesson ${number} · `));
    await this.takeNextLesson();
  }

  /** Shows the card in front and grades it. @param {string} name */
  async grade(name) {
    await this.press('Show');
    await this.press(new RegExp(`^${name},`));
    await expect(this.button(/^Again,/)).toBeHidden();
  }

  /** Grades every card that is ready. @returns {Promise<number>} How many. */
  async reviewAll(name = 'Good') {
    await this.openTab('Review');
    const count = parseInt(await this.cardsLeft.innerText(), 10);
    for (let done = 0; done < count; done += 1) await this.grade(name);
    await this.sees('All caught up');
    return count;
  }
}
