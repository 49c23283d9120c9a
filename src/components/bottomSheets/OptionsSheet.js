import ScrollBody from '../layout/ScrollBody';
import MenuRow from '../lists/MenuRow';
import Sheet from './Sheet';

const ROW_HEIGHT = 62;

/**
 * `options` are {value, label, description?, icon?}. With `chosen` ({value}) they
 * are a set of choices; without it, a menu.
 */
export default function OptionsSheet({options, chosen, onChoose, ...sheet}) {
  function choose(value) {
    sheet.onClose();
    onChoose(value);
  }
  return (
    <Sheet {...sheet} contentHeight={options.length * ROW_HEIGHT + 16}>
      <ScrollBody px="xl" py="xs" gap="none">
        {options.map(({value, ...row}, index) => (
          <MenuRow
            key={String(value)}
            {...row}
            first={index === 0}
            chosen={chosen && chosen.value === value}
            onPress={() => choose(value)}
          />
        ))}
      </ScrollBody>
    </Sheet>
  );
}
