import { expect } from '@playwright/test';

/** Sits tests and rounds as a person does. */
export class Candidate {
  /** @param {import('./Learner.js').Learner} learner */
  constructor(learner) {
    const { page } = learner;
    this.learner = learner;
    this.options = page.getByRole('group', { name: 'Options' }).getByRole('button');
    this.prompt = page.getByTestId('prompt').filter({ visible: true });
    this.place = page.getByText(/^\d+ \/ \d+$/).filter({ visible: true });
  }

  /** From Home. @param {{ level?: string, count?: number, isTimed?: boolean }} setup */
  async begin({ level = 'N5', count = 10, isTimed = false } = {}) {
    const { learner } = this;
    await learner.press('Mock test');
    await learner.choose(level);
    await learner.choose(String(count));
    if (isTimed) await learner.tap(learner.page.getByRole('switch', { name: 'Timer' }));
    await learner.press('Start the test');
    await expect(this.place).toHaveText(`1 / ${count}`);
  }

  /** @returns {Promise<[prompt: string, options: string[]]>} */
  async read() {
    return [`${await this.prompt.textContent()}`, await this.options.allTextContents()];
  }

  /** Answers a test's question by its key, and waits for what follows. @param {number} place */
  async answer(place) {
    const before = await this.place.innerText();
    await this.learner.page.keyboard.press(String(place + 1));
    await expect(this.place.filter({ hasText: new RegExp(`^${before}$`) })).toBeHidden();
  }

  /** Answers the placement test until its result shows. @param {() => Promise<void>} answer */
  async sitPlacement(answer) {
    const { page, button } = this.learner;
    const bar = page.getByRole('progressbar', { name: 'Questions answered' });
    /** @returns {Promise<string | null>} Null once the questions are over. */
    const share = () => bar.evaluateAll(([shown]) => shown?.getAttribute('aria-valuenow') ?? null);
    for (let before = await share(); before !== null; before = await share()) {
      await answer();
      await expect.poll(share, { intervals: [20] }).not.toBe(before);
    }
    await expect(button('Start here')).toBeVisible();
  }

  /** Gives up on a round's question, and goes on. @returns The right option's text. */
  async giveUp() {
    await this.learner.press('I don’t know');
    const marked = this.learner.page.getByRole('img', { name: 'The right answer' });
    const right = await this.options.filter({ has: marked }).textContent();
    await this.learner.page.keyboard.press(' ');
    return `${right}`;
  }

  /** Learns a round's answers by giving up on each, and then gives them. @param {number} size */
  async learnRound(size) {
    const answers = [];
    while (answers.length < size) answers.push(await this.giveUp());
    for (const right of answers) {
      await this.learner.sees('One more try');
      const place = (await this.options.allTextContents()).indexOf(right);
      await this.learner.page.keyboard.press(String(place + 1));
      await this.learner.sees('Correct');
      await this.learner.page.keyboard.press(' ');
    }
    await this.learner.sees('Round finished');
  }
}
