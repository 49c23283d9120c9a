import {SAMPLE_PASSWORD} from '../../dev/samples/people.js';
import {test} from './support/fixtures.js';

async function signInOnHindiPhone(openPhone, employeeCode) {
  const phone = await openPhone(undefined, {locale: 'hi-IN'});
  const {server} = phone;
  await phone.fill('कर्मचारी कोड', employeeCode);
  await phone.fill('पासवर्ड', SAMPLE_PASSWORD);
  await phone.tap('साइन इन करें');
  await phone.sees('ओटीपी भरें');
  await phone.fill(
    'ओटीपी',
    server.lastCode(await server.findByCode(employeeCode)),
  );
  await phone.tap('सत्यापित करें');
  await phone.sees('नमस्ते');
  return phone;
}

async function fillEarnedLeave(phone, firstDay, lastDay) {
  await phone.tap('अवकाश का आवेदन करें');
  await phone.choose('अवकाश का प्रकार', 'अर्जित अवकाश');
  await phone.tap(/^कब से: /);
  await phone.control('checkbox', firstDay).click();
  await phone.control('checkbox', lastDay).click();
  await phone.tap('हो गया');
  await phone.fill('कारण', 'बहन का विवाह');
}

test('leave is applied for, sanctioned and notified in Hindi', async ({
  openPhone,
}) => {
  const employee = await signInOnHindiPhone(openPhone, 'E401');
  await employee.inspect('hindi-home');
  await fillEarnedLeave(employee, '18 जनवरी 2027', '20 जनवरी 2027');
  await employee.sees('इस अवकाश के बाद शेष: 7');
  await employee.inspect('hindi-apply-leave');
  await employee.tap('प्रस्तुत करें');
  await employee.tap('वापस');
  await employee.sees('3 आरक्षित', '7 उपलब्ध');

  const officer = await signInOnHindiPhone(openPhone, 'O301');
  await officer.tab(/^इनबॉक्स/);
  await officer.scrollTo('Sunita Sharma');
  await officer.tap(/^Sunita Sharma.*अर्जित अवकाश/);
  await officer.sees('बहन का विवाह');
  await officer.inspect('hindi-decision');
  await officer.tap('स्वीकृत करें');
  await officer.sees('यह आवेदन स्वीकृत करें?');
  await officer.tap('स्वीकृत करें');
  await officer.sees('आवेदन स्वीकृत हुआ');

  await employee.tap(/^सूचनाएँ/);
  await employee.sees('18 जनवरी 2027 से आपका अवकाश स्वीकृत हुआ');
});

test('a validation error is shown in Hindi', async ({openPhone}) => {
  const phone = await openPhone(undefined, {locale: 'hi-IN'});
  await phone.tap('साइन इन करें');
  await phone.sees('यह आवश्यक है।');
});

test('a refusal from the server is shown in Hindi', async ({openPhone}) => {
  const phone = await openPhone(undefined, {locale: 'hi-IN'});
  await phone.fill('कर्मचारी कोड', 'E401');
  await phone.fill('पासवर्ड', 'not the password');
  await phone.tap('साइन इन करें');
  await phone.sees('भरे गए विवरण सही नहीं हैं।');
});

test('a language chosen at Sign-in persists across a restart', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.choose('Language', 'हिन्दी');
  await phone.sees('साइन इन करें');
  await phone.page.reload();
  await phone.sees('साइन इन करें');
});

test('Settings overrides the phone’s language, and returns to it', async ({
  openPhone,
}) => {
  const phone = await signInOnHindiPhone(openPhone, 'E402');
  await phone.tab('अन्य');
  await phone.tap('सेटिंग');
  await phone.choose('भाषा', 'English');
  await phone.sees('Change password');
  await phone.choose('Language', 'Same as the phone');
  await phone.sees('पासवर्ड बदलें');
});
