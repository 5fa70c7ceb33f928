import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Tile, TileSection } from './TileSection';

const adminSections = [
  {
    name: 'schedule',
    tileNames: [
      'createShift',
      'openShift',
      'rotations',
      'coverage',
      'copyWeek',
      'drafts',
      'createEvent',
      'events',
    ],
  },
  {
    name: 'people',
    tileNames: ['members', 'ptoBalances', 'sendMessage', 'timecards'],
  },
  { name: 'payroll', tileNames: ['payRules', 'payrollExports'] },
  {
    name: 'organization',
    tileNames: ['notifications', 'setup', 'import', 'export', 'auditLog'],
  },
] as const;

const supervisorSections = [
  {
    name: 'staffing',
    tileNames: ['schedule', 'openShifts', 'coverage', 'onDuty'],
  },
  { name: 'people', tileNames: ['members', 'timecards'] },
] as const;

export function TileMenu({ isAdmin }: { isAdmin: boolean }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const tiles = {
    schedule: {
      icon: 'calendar',
      tone: 'blue',
      onPress: () =>
        navigate(
          'Tabs',
          { screen: 'Schedule', params: { view: 'organization' } },
          { pop: true },
        ),
    },
    openShifts: {
      icon: 'plus-square',
      tone: 'violet',
      onPress: () => navigate('Tabs', { screen: 'OpenShifts' }, { pop: true }),
    },
    createShift: {
      icon: 'calendar',
      tone: 'blue',
      onPress: () => navigate('ShiftForm'),
    },
    openShift: {
      icon: 'plus-square',
      tone: 'violet',
      onPress: () => navigate('ShiftForm', { isOpen: true }),
    },
    rotations: {
      icon: 'refresh-cw',
      tone: 'blue',
      onPress: () => navigate('Rotations'),
    },
    coverage: {
      icon: 'grid',
      tone: 'red',
      onPress: () => navigate('Coverage'),
    },
    copyWeek: {
      icon: 'copy',
      tone: 'blue',
      onPress: () => navigate('CopyWeek'),
    },
    drafts: { icon: 'edit-3', tone: 'gray', onPress: () => navigate('Drafts') },
    createEvent: {
      icon: 'flag',
      tone: 'amber',
      onPress: () => navigate('EventForm'),
    },
    events: { icon: 'list', tone: 'amber', onPress: () => navigate('Events') },
    members: {
      icon: 'users',
      tone: 'green',
      onPress: () => navigate('Members'),
    },
    ptoBalances: {
      icon: 'sun',
      tone: 'green',
      onPress: () => navigate('PtoBalances'),
    },
    sendMessage: {
      icon: 'send',
      tone: 'blue',
      onPress: () => navigate('ComposeMessage'),
    },
    timecards: {
      icon: 'file-text',
      tone: 'amber',
      onPress: () => navigate('TeamTimecards'),
    },
    onDuty: {
      icon: 'user-check',
      tone: 'green',
      onPress: () => navigate('OnDuty'),
    },
    payRules: {
      icon: 'briefcase',
      tone: 'blue',
      onPress: () => navigate('PayRules'),
    },
    payrollExports: {
      icon: 'dollar-sign',
      tone: 'green',
      onPress: () => navigate('PayrollExports'),
    },
    notifications: {
      icon: 'bell',
      tone: 'red',
      onPress: () => navigate('NotificationConfig'),
    },
    setup: {
      icon: 'sliders',
      tone: 'violet',
      onPress: () => navigate('OrganizationSettings'),
    },
    import: { icon: 'upload', tone: 'blue', onPress: () => navigate('Import') },
    export: {
      icon: 'download',
      tone: 'blue',
      onPress: () => navigate('Export'),
    },
    auditLog: {
      icon: 'book-open',
      tone: 'gray',
      onPress: () => navigate('AuditLog'),
    },
  } satisfies Record<string, Omit<Tile, 'label'>>;

  return (isAdmin ? adminSections : supervisorSections).map(
    ({ name, tileNames }) => (
      <TileSection
        key={name}
        title={t(`admin.sections.${name}`)}
        tiles={tileNames.map((tileName) => ({
          label: t(`admin.tiles.${tileName}`),
          ...tiles[tileName],
        }))}
      />
    ),
  );
}
