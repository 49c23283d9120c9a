import {SUBJECTS} from '../../constants/subjects';

const {icon} = SUBJECTS.salary;

export default {
  tiles: [{...SUBJECTS.salary, title: 'salary.title', screen: 'Salary'}],
  employeeLinks: [{icon, title: 'salary.account', screen: 'Salary'}],
  targets: {paySlip: {...SUBJECTS.salary, screen: 'PaySlip'}},
};
