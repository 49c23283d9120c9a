import {isAirplaneMode, setAirplaneMode} from './airplaneMode.js';

const REFRESH_MS = 1000;

function fillList(id, entries) {
  const items = entries.map(([lead, text]) => {
    const item = document.createElement('li');
    item.append(
      Object.assign(document.createElement('strong'), {textContent: lead}),
      ` ${text}`,
    );
    return item;
  });
  document.getElementById(id).replaceChildren(...items);
}

function draw({logins, messages}) {
  document.getElementById('password').textContent = logins[0].password;
  fillList(
    'logins',
    logins.map(({employeeCode, fullName, about}) => [
      employeeCode,
      `${fullName}. ${about}`,
    ]),
  );
  fillList(
    'messages',
    messages.map(({to, text}) => [
      text.split(' ')[0],
      `${text.replace(/^\S+ /, '')} (to ${to})`,
    ]),
  );
}

export function showPanel() {
  const airplane = document.getElementById('airplane');
  airplane.checked = isAirplaneMode(document.cookie);
  airplane.onchange = () => setAirplaneMode(airplane.checked);

  let shown;
  async function refresh() {
    const latest = await fetch('/panel-data').then(
      response => response.text(),
      () => shown,
    );
    // Drawing again would drop the selection of someone copying a code.
    if (latest !== shown) {
      shown = latest;
      draw(JSON.parse(latest));
    }
  }
  refresh();
  setInterval(refresh, REFRESH_MS);
}
