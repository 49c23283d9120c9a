import {useState} from 'react';
import CheckField from '../../components/inputs/CheckField';
import {useText} from '../../translations/useText';
import SearchSelectField from '../frames/SearchSelectField';
import OfficeField from '../records/OfficeField';

/** An order's office and post. With no office chosen, the posts are those of `ownOfficeId`. */
export default function PlaceFields({form, ownOfficeId, required}) {
  const {t} = useText();
  const {details, relievesHolder} = form.values;
  const [isHeld, setIsHeld] = useState(false);
  const officeId = details.officeId ?? ownOfficeId;
  const postField = form.field('details.postId');

  function choose(place, post) {
    setIsHeld(Boolean(post?.holderName));
    form.setValues({
      details: {...details, ...place},
      relievesHolder: undefined,
    });
  }
  const describe = ({title, holderName}) => ({
    label: title,
    description: holderName
      ? t('orders.heldBy', {name: holderName})
      : t('incumbency.vacant'),
  });
  // A paper book may name an office or a post that these records lack.
  const asWritten = (name, id) => (id === undefined ? name : undefined);
  return (
    <>
      <OfficeField
        {...form.field('details.officeId')}
        label={t('eventDetail.office')}
        required={required}
        firstLabel={details.office}
        noneLabel={
          required
            ? undefined
            : (asWritten(details.office, details.officeId) ??
              t('orders.notStated'))
        }
        onChange={id =>
          id !== (details.officeId ?? null) &&
          choose({officeId: id, postId: null})
        }
      />
      {officeId && (
        <SearchSelectField
          {...postField}
          url={`/offices/${officeId}/posts`}
          label={t('eventDetail.post')}
          searchLabel={t('incumbency.search')}
          describe={describe}
          firstLabel={details.post}
          noneLabel={
            asWritten(details.post, details.postId) ?? t('orders.notStated')
          }
          onChange={(postId, post) => choose({postId}, post)}
        />
      )}
      {(isHeld || relievesHolder || postField.error) && (
        <CheckField
          {...form.field('relievesHolder')}
          label={t('orders.relieve')}
          hint={t('orders.relieveHint')}
        />
      )}
    </>
  );
}
