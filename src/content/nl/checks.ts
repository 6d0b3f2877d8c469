import type { checks as english } from '../en/checks';

export const checks: typeof english = {
  direction: 'richting {{name}}',
  bothDirections: 'beide richtingen',
  orOpposite: '{{name}} of tegenrichting',
  seenTowards: 'gezien richting {{name}}',
  compass: {
    north: 'richting noord',
    east: 'richting oost',
    south: 'richting zuid',
    west: 'richting west',
  },
  hectometre: 'hm {{post}}',
  near: 'bij {{town}}',
  reported: 'gemeld {{time}}',
  limit: 'maximaal {{kmh}} km/u',
  unconfirmed: 'Onbevestigd',
  confirms_one: '{{count}} bevestiging',
  confirms_other: '{{count}} bevestigingen',
  chain: {
    length_one: '{{length}} lang',
    length_other: '{{length}} in {{count}} delen',
    explained:
      'Je gemiddelde wordt per deel gemeten. Een boete geldt voor het slechtste deel.',
    part: 'Deel {{number}}',
    thisPart: 'Deel {{number}} (dit deel)',
    stretch: '{{length}}, begint bij {{town}}',
  },
  age: {
    now: 'zojuist',
    minutes: '{{minutes}} min',
    hours: '{{hours}} u',
    hoursAndMinutes: '{{hours}} u {{minutes}} min',
    days: '{{days}} d',
    months: '{{months}} mnd',
    years: '{{years}} jr',
  },
};
