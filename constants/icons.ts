import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Armchair from 'lucide-react-native/icons/armchair';
import Baby from 'lucide-react-native/icons/baby';
import Beef from 'lucide-react-native/icons/beef';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building2 from 'lucide-react-native/icons/building-2';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Car from 'lucide-react-native/icons/car';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Cigarette from 'lucide-react-native/icons/cigarette';
import Coffee from 'lucide-react-native/icons/coffee';
import Cookie from 'lucide-react-native/icons/cookie';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Drumstick from 'lucide-react-native/icons/drumstick';
import EggFried from 'lucide-react-native/icons/egg-fried';
import Fish from 'lucide-react-native/icons/fish';
import Flame from 'lucide-react-native/icons/flame';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Hamburger from 'lucide-react-native/icons/hamburger';
import Heart from 'lucide-react-native/icons/heart';
import IceCreamCone from 'lucide-react-native/icons/ice-cream-cone';
import Laptop from 'lucide-react-native/icons/laptop';
import Leaf from 'lucide-react-native/icons/leaf';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Music from 'lucide-react-native/icons/music';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pizza from 'lucide-react-native/icons/pizza';
import Plug from 'lucide-react-native/icons/plug';
import Salad from 'lucide-react-native/icons/salad';
import Sandwich from 'lucide-react-native/icons/sandwich';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Soup from 'lucide-react-native/icons/soup';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Store from 'lucide-react-native/icons/store';
import Sun from 'lucide-react-native/icons/sun';
import Sunset from 'lucide-react-native/icons/sunset';
import Tag from 'lucide-react-native/icons/tag';
import Trees from 'lucide-react-native/icons/trees';
import Tv from 'lucide-react-native/icons/tv';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Venus from 'lucide-react-native/icons/venus';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import WheatOff from 'lucide-react-native/icons/wheat-off';
import Wifi from 'lucide-react-native/icons/wifi';
import Wind from 'lucide-react-native/icons/wind';

import type { PlaceKind } from '@/types/catalog';

export const KIND_ICONS: Record<PlaceKind, LucideIcon> = {
  restaurant: Utensils,
  cafe: Coffee,
  sweet: CakeSlice,
  fastfood: Hamburger,
  mall: Building2,
  other: Store,
};

/** The values that a feed may give as `icon`. */
const FEED_ICONS = new Map<string | undefined, LucideIcon>([
  ['accessibility', Accessibility],
  ['armchair', Armchair],
  ['baby', Baby],
  ['beef', Beef],
  ['bike', Bike],
  ['book-open', BookOpen],
  ['briefcase', Briefcase],
  ['cake-slice', CakeSlice],
  ['car', Car],
  ['chef-hat', ChefHat],
  ['cigarette', Cigarette],
  ['coffee', Coffee],
  ['cookie', Cookie],
  ['croissant', Croissant],
  ['cup-soda', CupSoda],
  ['door-closed', DoorClosed],
  ['drumstick', Drumstick],
  ['egg-fried', EggFried],
  ['fish', Fish],
  ['flame', Flame],
  ['gamepad-2', Gamepad2],
  ['hamburger', Hamburger],
  ['heart', Heart],
  ['ice-cream-cone', IceCreamCone],
  ['laptop', Laptop],
  ['leaf', Leaf],
  ['moon-star', MoonStar],
  ['music', Music],
  ['paw-print', PawPrint],
  ['pizza', Pizza],
  ['plug', Plug],
  ['salad', Salad],
  ['sandwich', Sandwich],
  ['shopping-bag', ShoppingBag],
  ['soup', Soup],
  ['sparkles', Sparkles],
  ['square-parking', SquareParking],
  ['sun', Sun],
  ['sunset', Sunset],
  ['trees', Trees],
  ['tv', Tv],
  ['users', Users],
  ['utensils', Utensils],
  ['venus', Venus],
  ['waves-horizontal', WavesHorizontal],
  ['wheat-off', WheatOff],
  ['wifi', Wifi],
  ['wind', Wind],
]);

export function getFeedIcon(key: string | undefined, defaultIcon: LucideIcon = Tag): LucideIcon {
  return FEED_ICONS.get(key) ?? defaultIcon;
}
