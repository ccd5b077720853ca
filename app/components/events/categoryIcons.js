import Bike from 'lucide-react-native/icons/bike';
import Bird from 'lucide-react-native/icons/bird';
import Footprints from 'lucide-react-native/icons/footprints';
import Music from 'lucide-react-native/icons/music';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';

export const CATEGORY_ICONS = {
  cycling: Bike,
  family: Users,
  music: Music,
  nature: Bird,
  other: Sparkles,
  run: Timer,
  walk: Footprints
};
