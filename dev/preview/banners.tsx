import axios from 'axios';
import { useEffect, useState, type ReactElement } from 'react';

import type { FakeServices } from '../fakes';
import { Emitter } from '../fakes/Emitter';

const BANNER_DURATION_MS = 6000;
const SMS_BANNER_DURATION_MS = 12_000;
const SMS_POLL_INTERVAL_MS = 1500;

interface Banner {
  source: string;
  title?: string;
  body: string;
  durationMs?: number;
  onPress?: () => void;
}

interface SmsMessage {
  id: string;
  phone: string;
  text: string;
}

const bannerEvents = new Emitter<Banner>();

/** The first response only sets `knownIds`, so messages from before the page load stay hidden. */
async function pollSms(apiUrl: string, knownIds?: Set<string>): Promise<void> {
  let nextKnownIds = knownIds;
  try {
    const { data } = await axios.get<{ messages: SmsMessage[] }>(`${apiUrl}/dev/sms`);
    const message = knownIds && data.messages.find(({ id }) => !knownIds.has(id));
    if (message && !document.hidden) {
      bannerEvents.emit({
        source: `SMS to ${message.phone}`,
        body: message.text,
        durationMs: SMS_BANNER_DURATION_MS,
      });
    }
    nextKnownIds = new Set(data.messages.map(({ id }) => id));
  } catch {
    // The server is starting or the browser is offline; the next poll retries.
  }
  setTimeout(() => pollSms(apiUrl, nextKnownIds), SMS_POLL_INTERVAL_MS);
}

/** Shows what a phone would show outside the app: SMS, notifications, sharing and other apps. */
export function connectBanners(fakes: FakeServices, apiUrl: string): void {
  fakes.notifier.displayEvents.subscribe(({ id, title, body }) =>
    bannerEvents.emit({
      source: 'Tumako',
      title,
      body,
      onPress: () => fakes.notifier.pressNotification(id),
    }),
  );
  fakes.shareSheet.events.subscribe(body => bannerEvents.emit({ source: 'Share sheet', body }));
  fakes.appLauncher.events.subscribe(body =>
    bannerEvents.emit({ source: 'A phone would open', body }),
  );
  fakes.clipboard.events.subscribe(text => navigator.clipboard.writeText(text));
  pollSms(apiUrl);
}

export function BannerHost(): ReactElement | null {
  const [banner, setBanner] = useState<Banner | null>(null);
  useEffect(() => bannerEvents.subscribe(setBanner), []);
  useEffect(() => {
    const timer = setTimeout(() => setBanner(null), banner?.durationMs ?? BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  if (!banner) {
    return null;
  }
  const handleClick = (): void => {
    setBanner(null);
    banner.onPress?.();
  };
  return (
    <button className="banner" onClick={handleClick}>
      <small>{banner.source}</small>
      {banner.title && <span>{banner.title}</span>}
      {banner.body}
    </button>
  );
}
