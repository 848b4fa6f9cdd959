// The messages that a firm sends its clients, in the standard words or its own.
import { t } from '../../i18n/translate';

export const MESSAGE_KINDS = [
  'slot',
  'on_the_way',
  'running_late',
  'done',
  'missed',
] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

/** The setting that switches each automatic message on. A dispatcher sends the slots. */
export const MESSAGE_SWITCHES = {
  on_the_way: 'mailTrackingLinks',
  running_late: 'tellRunningLate',
  done: 'tellDone',
  missed: 'tellMissed',
} as const;

/** For a stop that goes to plan: its slot, and whichever of "on the way" and "done" are switched on. */
export const messagesPerStop = (
  settings: Record<'mailTrackingLinks' | 'tellDone', boolean>
) => 1 + Number(settings.mailTrackingLinks) + Number(settings.tellDone);

export interface Wording {
  subject: string;
  text: string;
}

/** Each value stands for itself, so a placeholder has one name in every language. */
export function standardWording(): Record<MessageKind, Wording> {
  const [firm, address, date, slot, time] = [
    '{firm}',
    '{address}',
    '{date}',
    '{slot}',
    '{time}',
  ];
  return {
    slot: {
      subject: t('{firm} is coming on {date}, {slot}', { firm, date, slot }),
      text: t('We will be at {address} on {date}, {slot}.', {
        address,
        date,
        slot,
      }),
    },
    on_the_way: {
      subject: t('{firm} is on the way', { firm }),
      text: t('Our driver has set off for {address}.', { address }),
    },
    running_late: {
      subject: t('{firm} is running late', { firm }),
      text: t(
        'We are sorry to keep you waiting. We now expect to reach {address} at about {time}.',
        { address, time }
      ),
    },
    done: {
      subject: t('Your visit from {firm} is complete', { firm }),
      text: t(
        'Our driver finished at {address} at {time}. We would like to hear how it went.',
        { address, time }
      ),
    },
    missed: {
      subject: t('{firm} could not complete your visit', { firm }),
      text: t(
        'We could not complete our visit to {address} on {date}. If we book another, it will show on your page.',
        { address, date }
      ),
    },
  };
}

const ALWAYS = ['firm', 'client', 'address', 'date', 'reference'] as const;

/** What each kind's wording may name in braces. */
export const PLACEHOLDERS: Record<MessageKind, readonly string[]> = {
  slot: [...ALWAYS, 'slot'],
  on_the_way: [...ALWAYS, 'time'],
  running_late: [...ALWAYS, 'time'],
  done: [...ALWAYS, 'time'],
  missed: [...ALWAYS, 'time'],
};

export type MessageValues = Record<(typeof ALWAYS)[number], string | null> & {
  slot?: string;
  time?: string;
};

/** Other programs write two braces, so those are read too. */
const PLACEHOLDER = /( ?)\{\{?([^{}]*)\}\}?/g;

const plainName = (name: string) => name.trim().toLowerCase();

export const placeholdersIn = (text: string) =>
  Array.from(text.matchAll(PLACEHOLDER), ([, , name = '']) => plainName(name));

/** An empty value takes the space before it along, so that "Hello {client}," still reads well. */
const fill = (text: string, values: MessageValues) =>
  text
    .replace(PLACEHOLDER, (_whole, space: string, name: string) => {
      const value = values[plainName(name) as keyof MessageValues];
      return value ? space + value : '';
    })
    .trim();

/** Words that name a time give way to the standard ones while no time is known. */
export function wordMessage(
  kind: MessageKind,
  own: Wording | null | undefined,
  values: MessageValues
): Wording {
  const isUsable =
    own &&
    (values.time ||
      !placeholdersIn(`${own.subject} ${own.text}`).includes('time'));
  const { subject, text } = isUsable ? own : standardWording()[kind];
  return { subject: fill(subject, values), text: fill(text, values) };
}
