import {mayRecordOrders} from '@sevabahi/rules/orders.js';
import {Text} from '../../components/basics';
import Button from '../../components/buttons/Button';
import ButtonRow from '../../components/buttons/ButtonRow';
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
import LockNote from './LockNote';
import SetUpSteps from './SetUpSteps';

function NeedsAttention({employee}) {
  const {t} = useText();
  const {doubtfulDate} = employee.leftToSetUp;
  return (
    <>
      {employee.account.lockedUntil && <LockNote employee={employee} />}
      {doubtfulDate && (
        <Note tone="problem" text={t(`setUp.doubtful.${doubtfulDate}`)} />
      )}
      <SetUpSteps employee={employee} />
    </>
  );
}

function GettingIn({employee: {employeeCode, account}}) {
  const {t} = useText();
  return (
    <Note
      title={t('records.gettingIn')}
      text={t('records.gettingInBody', {code: employeeCode})}>
      <Text variant="label">
        {t(
          account.hasPassword ? 'records.hasPassword' : 'records.hasNoPassword',
        )}
      </Text>
      {account.resetBlockedUntil && (
        <Text>
          {t('records.resetBlocked', {until: account.resetBlockedUntil})}
        </Text>
      )}
    </Note>
  );
}

/** An employee's page, for anyone who may see their records. Only an administrator is sent their `account`. */
export default function EmployeeScreen({navigation, route}) {
  const {t, format} = useText();
  const me = useMe();
  const read = useRecord(`/employees/${route.params.id}`);
  const open = screen => () => navigation.push(screen, {employee: read.data});

  function actionsFor(employee) {
    const mayOrder = mayRecordOrders(me, employee);
    return (
      (mayOrder || employee.account) && (
        <ButtonRow>
          {employee.account && (
            <Button
              kind="secondary"
              label={t('records.edit')}
              onPress={open('EmployeeForm')}
            />
          )}
          {mayOrder && (
            <Button label={t('orders.record')} onPress={open('Order')} />
          )}
        </ButtonRow>
      )
    );
  }
  return (
    <RecordScreen title={t('records.employee')} read={read} footer={actionsFor}>
      {employee => (
        <>
          <PersonCard person={employee} />
          {employee.account && <NeedsAttention employee={employee} />}
          <MenuGroup
            rows={EMPLOYEE_LINKS.filter(
              link => link.shownTo?.(me, employee) ?? true,
            ).map(({icon, title, screen}) => ({
              icon,
              label: t(title),
              onPress: open(screen),
            }))}
          />
          {employee.post && (
            <DetailCard
              title={t('records.postHeld')}
              rows={[
                {label: t('eventDetail.post'), value: employee.post.title},
                {
                  label: t('records.since'),
                  value: format.date(employee.post.fromDate),
                },
              ]}
            />
          )}
          <DetailCard
            title={t('home.leaveBalances')}
            rows={employee.leaveBalances.map(
              ({leaveCode, name, balance, openedOn}) => ({
                label: leaveName(t, leaveCode, name),
                value: openedOn ? balance : t('leave.notOpened'),
              }),
            )}>
            {employee.account && employee.id !== me.id && (
              <Button
                kind="secondary"
                label={t('records.leaveEntry')}
                onPress={open('LeaveEntry')}
              />
            )}
          </DetailCard>
          <EmployeeDetails employee={employee} />
          {employee.account && <GettingIn employee={employee} />}
        </>
      )}
    </RecordScreen>
  );
}
