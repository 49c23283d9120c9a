import {useNavigation} from '@react-navigation/native';
import {Box, Icon, Row, Text} from '../../components/basics';
import LinkButton from '../../components/buttons/LinkButton';
import DetailCard from '../../components/cards/DetailCard';
import {useText} from '../../translations/useText';
import {say} from './sheet/say';
import {describeGap} from './sheet/ServiceCard';

/** `findings` are {label, onPress?}. A check with none has passed. */
export function Check({name, findings}) {
  const {t} = useText();
  const passed = findings.length === 0;
  return (
    <Row alignItems="flex-start" gap="s">
      <Icon
        name={passed ? 'check-circle' : 'alert-circle'}
        size={20}
        color={passed ? 'success' : 'error'}
      />
      <Box flex={1} alignItems="flex-start">
        <Text variant="label">
          {t(`pensionCheck.${name}.${passed ? 'passed' : 'failed'}`)}
        </Text>
        {findings.map(({label, onPress}, index) =>
          onPress ? (
            <LinkButton key={index} label={label} onPress={onPress} />
          ) : (
            <Text key={index} variant="subtitle">
              {label}
            </Text>
          ),
        )}
      </Box>
    </Row>
  );
}

export default function Checklist({summary}) {
  const navigation = useNavigation();
  const text = useText();
  const {t} = text;
  const dues = summary.figures.find(({name}) => name === 'dues');
  const checks = {
    gaps: summary.gaps.map(gap => ({label: describeGap(gap, text)})),
    figures: summary.missing.map(name => ({
      label: t(`pensionSheet.missing.${name}`),
    })),
    loans: (dues.amount > 0 ? dues.working : []).map(step => ({
      label: say(t, step),
    })),
    disciplinary: summary.disciplinaryEvents.map(({id, effectiveDate}) => ({
      label: t('pension.entryOf', {effectiveDate}),
      onPress: () => navigation.navigate('ServiceEvent', {id}),
    })),
  };
  return (
    <DetailCard title={t('pension.checklist')}>
      {Object.entries(checks).map(([name, findings]) => (
        <Check key={name} name={name} findings={findings} />
      ))}
    </DetailCard>
  );
}
