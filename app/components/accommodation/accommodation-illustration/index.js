import { View } from 'react-native';

import WoodlandIllustration from 'components/forest/woodland-illustration';

import Cabin from './cabin';
import Tent from './tent';

export default function AccommodationIllustration({ accommodation, style }) {
  return (
    <View style={style}>
      <WoodlandIllustration seedText={accommodation.id} subject={accommodation.type === 'cabin' ? Cabin : Tent} />
    </View>
  );
}
