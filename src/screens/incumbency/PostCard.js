import {useNavigation} from '@react-navigation/native';
import {runsOffice} from '@sevabahi/rules/orders.js';
import {useState} from 'react';
import {Box, Icon, Tappable, Text} from '../../components/basics';
import SmallButton from '../../components/buttons/SmallButton';
import Avatar from '../../components/cards/Avatar';
import DetailCard from '../../components/cards/DetailCard';
import Toolbar from '../../components/lists/Toolbar';
import {useMe, useToday} from '../../hooks/useMe';
import {useText} from '../../translations/useText';

const HOLDERS_AT_FIRST = 3;

function describeTerm({fromDate, toDate}, today, {t, format}) {
  const term = toDate
    ? format.span({fromDate, toDate})
    : t('incumbency.from', {fromDate});
  if (fromDate > today) {
    return t('incumbency.next', {term});
  }
  return toDate && toDate < today ? t('incumbency.earlier', {term}) : term;
}

function HolderRow({held, isPresent}) {
  const navigation = useNavigation();
  const text = useText();
  const today = useToday();
  const opens = runsOffice(useMe(), held.officeId);
  const Surface = opens ? Tappable : Box;
  return (
    <Surface
      {...(opens && {
        onPress: () => navigation.push('Employee', {id: held.employeeId}),
      })}
      flexDirection="row"
      alignItems="center"
      gap="m"
      pt="m"
      borderTopWidth={1}
      borderColor="hairline">
      {isPresent ? (
        <Avatar name={held.fullName} />
      ) : (
        <Box width={40} alignItems="center">
          <Icon
            name={held.fromDate > today ? 'clock-outline' : 'history'}
            color="muted"
          />
        </Box>
      )}
      <Box flex={1}>
        <Text variant={isPresent ? 'row' : 'value'}>{held.fullName}</Text>
        <Text variant="subtitle">{describeTerm(held, today, text)}</Text>
      </Box>
      {opens && <Icon name="chevron-right" color="link" />}
    </Surface>
  );
}

export default function PostCard({
  post: {title, holder, incumbencies},
  onEdit,
}) {
  const {t} = useText();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll
    ? incumbencies
    : incumbencies.slice(0, HOLDERS_AT_FIRST);
  const hidden = incumbencies.length - shown.length;
  return (
    <DetailCard
      title={title}
      state={holder ? 'active' : 'open'}
      stateLabel={t(holder ? 'incumbency.filled' : 'incumbency.vacant')}>
      {shown.map(held => (
        <HolderRow
          key={held.id}
          held={held}
          isPresent={held.id === holder?.id}
        />
      ))}
      {shown.length === 0 && (
        <Text variant="subtitle">{t('incumbency.neverHeld')}</Text>
      )}
      {(hidden > 0 || onEdit) && (
        <Toolbar>
          {hidden > 0 && (
            <SmallButton
              icon="history"
              label={t('incumbency.more', {count: hidden})}
              onPress={() => setShowsAll(true)}
            />
          )}
          {onEdit && (
            <SmallButton
              icon="pencil-outline"
              label={t('incumbency.editPost')}
              aria-label={t('common.labelled', {
                label: t('incumbency.editPost'),
                value: title,
              })}
              onPress={onEdit}
            />
          )}
        </Toolbar>
      )}
    </DetailCard>
  );
}
