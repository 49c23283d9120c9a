import {test as base, expect} from '@playwright/test';
import {servePreview} from '../../../dev/preview/servePreview.js';
import {SAMPLE_LOGINS} from '../../../dev/samples/index.js';
import {startTestServer} from '../../support/testServer.js';
import {Phone} from './Phone.js';

// The browser logs each refused request, and libraries use props that react-native-web has renamed.
const NOT_OURS =
  /Failed to load resource|is deprecated|are deprecated|`useNativeDriver` is not supported|Accessing element\.ref|BackHandler is not supported|Middleware took \d+ms/;

export {expect};

export const test = base.extend({
  /** `samples` is the sample department; `empty` holds only a first administrator. */
  startFrom: ['samples', {option: true}],

  async server({startFrom}, use) {
    const prepared = JSON.parse(process.env.ACCEPTANCE_SETUP);
    const server = await startTestServer({template: prepared[startFrom]});
    const preview = await servePreview({
      serverUrl: await server.listen(),
      builtIn: prepared.builtIn,
      sms: server.sms,
      logins: SAMPLE_LOGINS,
    });
    await use({...server, previewUrl: preview.url});
    await preview.close();
    await server.stop();
  },

  /** Opens the app on a phone of its own, signed in if a code is given. A warning from the app fails the test. */
  async openPhone({browser, server}, use) {
    const complaints = [];
    const contexts = [];
    await use(async (employeeCode, contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => complaints.push(error.stack));
      page.on('console', message => {
        if (
          ['warning', 'error'].includes(message.type()) &&
          !NOT_OURS.test(message.text())
        ) {
          complaints.push(message.text());
        }
      });
      await page.goto(`${server.previewUrl}?bare`);
      const phone = new Phone(page, server);
      if (employeeCode) {
        await phone.signIn(employeeCode);
      }
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(complaints).toEqual([]);
  },
});
