import {showPanel} from './panel.js';

const phone = document.getElementById('phone');
const panel = document.getElementById('panel');
const isBare = new URLSearchParams(location.search).has('bare');

if (isBare) {
  panel.remove();
} else {
  showPanel();
}

if (!isBare && innerWidth >= 820) {
  // In a frame of its own, the app's sheets and dialogs keep to the phone's size.
  document.body.className = 'wide';
  panel.open = true;
  phone.append(
    Object.assign(document.createElement('iframe'), {
      src: '?bare',
      title: 'Sevabahi',
    }),
  );
} else {
  import('./startApp.js').then(({startApp}) => startApp(phone));
}
