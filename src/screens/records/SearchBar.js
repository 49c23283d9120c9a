import {Box} from '../../components/basics';
import SearchField from '../../components/inputs/SearchField';

/** A search field pinned over a list. */
export default function SearchBar(props) {
  return (
    <Box px="l" py="s">
      <SearchField {...props} />
    </Box>
  );
}
