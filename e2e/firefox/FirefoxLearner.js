import { setTimeout } from 'node:timers/promises';
import { Builder, By } from 'selenium-webdriver';
import firefox from 'selenium-webdriver/firefox.js';
import { programPath } from '../../scripts/browser/programPath.js';
import { DOUBLE_TAP_MS } from '../../src/components/ui/secondTap.js';

const PATIENCE_MS = 120_000;

/** Runs in the page. */
function findControl(source) {
  const controls = document.querySelectorAll('button:enabled, [role=tab], [role=radio]');
  return [...controls].findLast(
    (control) =>
      control.checkVisibility() &&
      !control.closest('[aria-hidden="true"]') &&
      new RegExp(source).test(control.ariaLabel ?? control.textContent),
  );
}

/** Uses the app as a person does. Playwright cannot drive a stock Firefox, so this goes through WebDriver. */
export class FirefoxLearner {
  /** @param {string} downloads A folder. */
  static async launch(downloads) {
    const [browser, driver] = [
      process.env.FIREFOX ?? programPath('firefox-esr') ?? programPath('firefox'),
      process.env.GECKODRIVER ?? programPath('geckodriver'),
    ];
    // Without both, Selenium would go and download its own.
    if (!browser || !driver)
      throw new Error('Install Firefox and geckodriver, or set FIREFOX and GECKODRIVER.');
    const options = new firefox.Options()
      .setBinary(browser)
      .addArguments('--headless')
      .setPreference('network.dns.disabled', true)
      .setPreference('browser.download.folderList', 2)
      .setPreference('browser.download.dir', downloads);
    const learner = new FirefoxLearner();
    learner.driver = await new Builder()
      .forBrowser('firefox')
      .setFirefoxOptions(options)
      .setFirefoxService(new firefox.ServiceBuilder(driver))
      .build();
    return learner;
  }

  text = () => this.driver.executeScript(() => document.body.innerText);

  sees = (pattern) =>
    this.driver.wait(
      async () => pattern.test(await this.text()),
      PATIENCE_MS,
      `Never saw ${pattern}`,
    );

  async press(name) {
    const find = () => this.driver.executeScript(findControl, name.source ?? `^${name}$`);
    await this.driver.wait(find, PATIENCE_MS, `Never saw the control ${name}`);
    await setTimeout(DOUBLE_TAP_MS);
    await (await find()).click();
  }

  async search(text) {
    await this.press('Dictionary');
    await this.driver.findElement(By.css('input')).sendKeys(text);
  }

  /** WebDriver has no file dialog, so the input that would open one is filled instead. */
  async chooseFile(buttonName, path) {
    await this.driver.executeScript(() => (HTMLInputElement.prototype.click = () => {}));
    await this.press(buttonName);
    await this.driver.findElement(By.css('input[type=file]')).sendKeys(path);
  }
}
