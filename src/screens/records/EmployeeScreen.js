import Button from '../../components/buttons/Button';
import DetailCard from '../../components/cards/DetailCard';
import EmployeeDetails from '../../components/cards/EmployeeDetails';
import Note from '../../components/cards/Note';
import PersonCard from '../../components/cards/PersonCard';
import MenuGroup from '../../components/lists/MenuGroup';
import {useMe} from '../../hooks/useMe';
import {useRecord} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import RecordScreen from '../frames/RecordScreen';
import {leaveName} from '../leave/leaveName';
import {EMPLOYEE_LINKS} from '../links';

export default function EmployeeScreen({navigation, route}) {
  const {t} = useText();
  const me = useMe();
  const read = useRecord(`/employees/${route.params.id}`);
  const open = screen => () => navigation.push(screen, {employee: read.data});
  return (
    <RecordScreen title={t('records.employee')} read={read}>
      {employee => (
        <>
          <PersonCard person={employee} />
          <MenuGroup
            rows={EMPLOYEE_LINKS.filter(
              link => link.shownTo?.(me, employee) ?? true,
            ).map(({icon, title, screen}) => ({
              icon,
              label: t(title),
              onPress: open(screen),
            }))}
          />
          <DetailCard
            title={t('home.leaveBalances')}
            rows={employee.leaveBalances.map(
              ({leaveCode, name, balance, openedOn}) => ({
                label: leaveName(t, leaveCode, name),
                value: openedOn ? balance : t('leave.notOpened'),
              }),
            )}>
            {employee.id !== me.id && (
              <Button
                kind="secondary"
                label={t('records.leaveEntry')}
                onPress={open('LeaveEntry')}
              />
            )}
          </DetailCard>
          <EmployeeDetails employee={employee} />
          <Note
            title={t('records.gettingIn')}
            text={t('records.gettingInBody', {code: employee.employeeCode})}
          />
        </>
      )}
    </RecordScreen>
  );
}
