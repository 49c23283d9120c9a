import {useText} from '../../translations/useText';
import SearchSelectField from '../frames/SearchSelectField';

export default function OfficeField(props) {
  const {t} = useText();
  const describe = ({name, parentOfficeName}) => ({
    label: name,
    description:
      parentOfficeName && t('records.under', {name: parentOfficeName}),
  });
  return (
    <SearchSelectField
      url="/offices"
      searchLabel={t('records.searchOffices')}
      describe={describe}
      {...props}
    />
  );
}
