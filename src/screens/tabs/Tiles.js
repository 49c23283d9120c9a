import {useNavigation} from '@react-navigation/native';
import TileGrid from '../../components/cards/TileGrid';
import {useMe} from '../../hooks/useMe';
import {useText} from '../../translations/useText';

export default function Tiles({tiles}) {
  const navigation = useNavigation();
  const {t} = useText();
  const me = useMe();
  return (
    <TileGrid
      tiles={tiles
        .filter(tile => tile.shownTo?.(me) ?? true)
        .map(tile => ({
          ...tile,
          title: t(tile.title),
          onPress: () => navigation.navigate(tile.screen),
        }))}
    />
  );
}
