import Accessibility from 'lucide-react-native/icons/accessibility';
import Bike from 'lucide-react-native/icons/bike';
import Coffee from 'lucide-react-native/icons/coffee';
import Dog from 'lucide-react-native/icons/dog';
import Shapes from 'lucide-react-native/icons/shapes';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Toilet from 'lucide-react-native/icons/toilet';

export const FACILITY_ICONS = {
  accessible_paths: Accessibility,
  cafe: Coffee,
  cycle_hire: Bike,
  dog_friendly: Dog,
  parking: SquareParking,
  play_area: Shapes,
  toilets: Toilet
};
