import {actingRole} from '@sevabahi/rules/access.js';
import {isInService} from '@sevabahi/rules/applications.js';
import {Box, Row, Text} from '../../components/basics';
import Button from '../../components/buttons/Button';
import Card from '../../components/cards/Card';
import StatusChip from '../../components/cards/StatusChip';
import {useHome} from '../../hooks/useMe';
import {useText} from '../../translations/useText';
import NotInServiceNote from '../applications/NotInServiceNote';
import OpenApplications from '../applications/OpenApplications';
import RecordScreen from '../frames/RecordScreen';
import OfficerWork from '../inbox/OfficerWork';
import BalanceCards from '../leave/BalanceCards';
import {TILES} from '../links';
import UnsentNotice from '../outbox/UnsentNotice';
import AuthorityWork from '../pension/AuthorityWork';
import AdminWork from '../records/AdminWork';
import UnreadReplies from '../submissions/UnreadReplies';
import HomeHeader from './HomeHeader';
import Tiles from './Tiles';
import {useTabPreload} from './useTabPreload';

const WORK_OF_ROLE = {
  officer: OfficerWork,
  pensionAuthority: AuthorityWork,
  admin: AdminWork,
};

export default function HomeScreen({navigation}) {
  const {t} = useText();
  const home = useHome();
  const Work = WORK_OF_ROLE[actingRole(home.data)];
  useTabPreload();
  return (
    <RecordScreen read={home} header={<HomeHeader />}>
      {me => (
        <>
          <UnsentNotice />
          {Work && <Work />}
          <Card>
            <Row flexWrap="wrap" justifyContent="space-between" gap="s">
              <Box flexShrink={1}>
                <Text variant="cardTitle">{me.designation}</Text>
                <Text variant="subtitle">{me.officeName}</Text>
              </Box>
              {!isInService(me) && <StatusChip state={me.status} />}
            </Row>
            <NotInServiceNote />
            {isInService(me) && (
              <Button
                kind={Work ? 'secondary' : 'primary'}
                icon="calendar-plus"
                label={t('home.applyLeave')}
                onPress={() =>
                  navigation.navigate('ApplyLeave', {nextScreen: 'Leave'})
                }
              />
            )}
          </Card>
          <BalanceCards
            balances={me.leaveBalances}
            onChoose={leaveCode =>
              navigation.navigate('LeaveAccount', {leaveCode})
            }
          />
          {me.openApplications.length > 0 && (
            <OpenApplications applications={me.openApplications} />
          )}
          <UnreadReplies />
          <Tiles tiles={TILES} />
          {me.openApplications.length === 0 && (
            <OpenApplications applications={[]} />
          )}
        </>
      )}
    </RecordScreen>
  );
}
