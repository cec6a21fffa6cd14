import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Receipt from 'lucide-react-native/icons/receipt';
import Tag from 'lucide-react-native/icons/tag';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Row, RowGroup } from '../../ui/Row';
import { Section } from '../../ui/Section';

const LINKS = [
  { icon: CalendarCog, title: 'Timetable', path: '/desk/timetable' },
  { icon: Timer, title: 'Shift planner', path: '/desk/shifts' },
  { icon: CalendarClock, title: 'Appointments and slots', path: '/desk/slots' },
  { icon: Receipt, title: 'Orders and refunds', path: '/desk/refunds?filter=all' },
  { icon: Megaphone, title: 'News and promotions', path: '/desk/promotions' },
  { icon: Tag, title: 'Plans and products', path: '/desk/catalogue' },
  { icon: ChartColumn, title: 'Reports', path: '/desk/reports' },
];

export function ManageSection(): ReactNode {
  return (
    <Section title="Manage">
      <RowGroup>
        {LINKS.map(({ icon, title, path }) => (
          <Row key={path} icon={icon} title={title} onPress={() => router.push(path)} />
        ))}
      </RowGroup>
    </Section>
  );
}
