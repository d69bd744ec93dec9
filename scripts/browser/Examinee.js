/** Sits a full exam as a person does. */
export class Examinee {
  /** @param {import('./Learner.js').Learner} learner */
  constructor(learner) {
    this.learner = learner;
    this.options = learner.page.getByRole('radiogroup', { name: 'Options' }).getByRole('radio');
  }

  /** From Home. @param {string} level */
  async openExams(level) {
    await this.learner.press('Mock test');
    await this.learner.choose(level);
    await this.learner.press('Full exams, and practice by type');
  }

  /** @param {number} number */
  async goTo(number) {
    await this.learner.press('All questions');
    await this.learner.press(new RegExp(`^Question ${number},`));
    await this.learner.page.getByRole('dialog').waitFor({ state: 'hidden' });
  }

  /** Marks an option of each of the next questions. @param {number} count */
  async guess(count) {
    const { page } = this.learner;
    for (let done = 0; done < count; done += 1) {
      await page.getByRole('radio', { checked: true }).waitFor({ state: 'hidden' });
      await this.options.first().waitFor();
      await page.keyboard.press(String(1 + (done % 3)));
      await page.getByRole('radio', { checked: true }).waitFor();
      await page.keyboard.press('ArrowRight');
    }
  }

  async handIn() {
    await this.learner.press('All questions');
    await this.learner.press('Hand in this section');
  }
}
