import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import PhoneCall from 'lucide-react-native/icons/phone-call';

export const ACTION_ICONS = {
  directions: Navigation,
  menu: BookOpen,
  call: Phone,
  whatsapp: MessageCircle,
  book: CalendarCheck,
  callToBook: PhoneCall,
};
