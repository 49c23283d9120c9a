import Card from '../cards/Card';
import MenuRow from './MenuRow';

/** One card of MenuRows. Empty entries are skipped. */
export default function MenuGroup({rows}) {
  return (
    <Card py="xs" gap="none">
      {rows.filter(Boolean).map((row, index) => (
        <MenuRow key={row.label} first={index === 0} {...row} />
      ))}
    </Card>
  );
}
