import {useState} from 'react';
import {Icon, Tappable, Text} from '../../components/basics';
import OptionsSheet from '../../components/bottomSheets/OptionsSheet';
import {MAX_PINNED_FONT_SCALE} from '../../constants/theme';
import {useText} from '../../translations/useText';
import {useDesks, waitingAt} from './desks';

/** Lets an officer with additional charge choose the office. `showsWaiting` adds the count of items at the other offices. */
export default function DeskSwitch({desk, showsWaiting = false, onChange}) {
  const {t} = useText();
  const desks = useDesks();
  const [open, setOpen] = useState(false);
  if (desks.length < 2) {
    return null;
  }
  const title = t('employee.office');
  const elsewhere = waitingAt(...desks) - waitingAt(desk);
  return (
    <>
      <Tappable
        aria-label={t('common.labelled', {
          label: title,
          value: desk.officeName,
        })}
        onPress={() => setOpen(true)}
        flexDirection="row"
        alignItems="center"
        gap="s"
        px="l"
        bg="linkTint">
        <Icon name="office-building-outline" size={20} color="link" />
        <Text
          variant="label"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          numberOfLines={2}
          flex={1}>
          {desk.officeName}
        </Text>
        <Text
          variant="chip"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          color="link"
          maxWidth="35%">
          {showsWaiting && elsewhere > 0
            ? t('inbox.withCount', {label: t('inbox.switch'), total: elsewhere})
            : t('inbox.switch')}
        </Text>
        <Icon name="chevron-down" size={20} color="link" />
      </Tappable>
      <OptionsSheet
        open={open}
        onClose={() => setOpen(false)}
        title={title}
        options={desks.map((option, index) => ({
          value: option.officeId,
          label: option.officeName,
          description: t(index === 0 ? 'inbox.ownDesk' : 'inbox.chargeDesk', {
            total: waitingAt(option),
          }),
        }))}
        chosen={{value: desk.officeId}}
        onChoose={onChange}
      />
    </>
  );
}
