import {SUBJECTS} from '../../constants/subjects';

const link = {
  ...SUBJECTS.serviceBook,
  title: 'serviceBook.title',
  screen: 'ServiceBook',
};

export default {
  tiles: [link],
  employeeLinks: [link],
  targets: {serviceEvent: {...SUBJECTS.serviceBook, screen: 'ServiceEvent'}},
};
