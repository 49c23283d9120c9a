import {useState} from 'react';
import {Box, Icon, Row, Tappable, Text} from '../../../components/basics';
import {useText} from '../../../translations/useText';
import {say} from './say';

/** One figure of the sheet, which opens to its working and its rule. */
export default function FigureRow({figure}) {
  const {t} = useText();
  const [open, setOpen] = useState(false);
  return (
    <Box borderTopWidth={1} borderColor="hairline">
      <Tappable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        flexDirection="row"
        alignItems="center"
        gap="s"
        py="s">
        <Box flex={1}>
          <Text variant="subtitle">
            {t(`pensionSheet.figure.${figure.name}`)}
          </Text>
          <Text
            variant={figure.amount === null ? 'row' : 'heading'}
            color={figure.missing ? 'error' : 'text'}>
            {say(t, figure.shown)}
          </Text>
        </Box>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} color="link" />
      </Tappable>
      {open && (
        <Box bg="linkTint" borderRadius="s" p="m" mb="m" gap="xs">
          {figure.working.length > 0 && (
            <Text variant="strong">{t('pension.working')}</Text>
          )}
          {figure.working.map((step, index) => (
            <Row key={index} alignItems="flex-start" gap="s">
              <Text aria-hidden color="link">
                •
              </Text>
              <Text variant="value" flex={1}>
                {say(t, step)}
              </Text>
            </Row>
          ))}
          <Text variant="strong" mt="xs">
            {t('pension.rule')}
          </Text>
          <Text variant="subtitle">{say(t, figure.rule)}</Text>
        </Box>
      )}
    </Box>
  );
}
