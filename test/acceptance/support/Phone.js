import {expect} from '@playwright/test';
import {formatDate} from '@sevabahi/rules/dates.js';
import {SAMPLE_PASSWORD} from '../../../dev/samples/people.js';
import {inspectScreen} from './inspectScreen.js';

/** The app as a person uses it: by the words on the screen. */
export class Phone {
  constructor(page, server) {
    this.page = page;
    this.server = server;
  }

  // A dialog or sheet comes last in the page, so `last` prefers it to the screen beneath.
  control(role, name) {
    return this.page.getByRole(role, {name, exact: true}).last();
  }

  button(name) {
    return this.control('button', name);
  }

  text(text) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] > * *)'))
      .filter({visible: true});
  }

  tap(name) {
    return this.button(name).click();
  }

  tab(name) {
    return this.control('tab', name).click();
  }

  fill(label, value) {
    return this.control('textbox', label).fill(value);
  }

  async choose(label, option) {
    await this.tap(new RegExp(`^${label}: `));
    await this.page
      .getByRole('dialog')
      .getByRole('radio', {name: option})
      .first()
      .click();
  }

  async sees(...texts) {
    for (const text of texts) {
      await expect(this.text(text).first()).toBeVisible();
    }
  }

  /** Scrolls down to `text`. A list renders only the rows near the screen. */
  async scrollTo(text) {
    await this.page.mouse.move(180, 400);
    await expect(async () => {
      if ((await this.text(text).count()) === 0) {
        await this.page.mouse.wheel(0, 400);
        throw new Error(`${text} is not rendered`);
      }
    }).toPass({intervals: [100], timeout: 60_000});
    await this.text(text).first().scrollIntoViewIfNeeded();
  }

  doesNotSee(text) {
    return expect(this.text(text)).toHaveCount(0);
  }

  async signIn(employeeCode, password = SAMPLE_PASSWORD) {
    await this.fill('Employee code', employeeCode);
    await this.fill('Password', password);
    await this.tap('Sign in');
    await this.enterCode(employeeCode);
    await this.tap('Verify');
    await this.sees('Namaste');
  }

  async enterCode(employeeCode) {
    await this.control('textbox', 'One-time code').waitFor();
    await this.fill(
      'One-time code',
      this.server.lastCode(await this.server.findByCode(employeeCode)),
    );
  }

  async signOut() {
    await this.tab('More');
    await this.tap('Profile');
    await this.tap('Sign out');
    await this.sees('Sign out?');
    await this.tap('Sign out');
  }

  /** Picks a range in the month shown or a later one. */
  async pickDates(fromDate, toDate, label = 'From') {
    await this.tap(new RegExp(`^${label}: `));
    await this.button('Next month').waitFor();
    for (const date of [fromDate, toDate]) {
      const day = this.control('checkbox', formatDate(date));
      for (let turned = 0; turned < 36 && (await day.count()) === 0; turned++) {
        await this.tap('Next month');
      }
      await day.click();
    }
    await this.tap('Done');
  }

  /** Checks the screen's accessibility and layout. Saves screenshots when SCREENSHOTS names a directory. */
  inspect(name) {
    return inspectScreen(this.page, name);
  }
}
