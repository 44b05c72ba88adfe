import type { ReactNode } from 'react';
import type { Simulator } from '../Simulator';
import { useDevelopmentList } from './useDevelopmentList';

type Email = { recipient: string; subject: string; body: string };

/** Shows what left the app: notifications, shared items, opened links and the server's email. */
export function Output({ simulator }: { simulator: Simulator }): ReactNode {
  const { displayedNotifications, scheduledNotifications, ongoingNotification, actions } =
    simulator.state;
  const emails = useDevelopmentList<Email>('mail') ?? [];
  return (
    <>
      <section>
        <h2>Notifications ({scheduledNotifications.length} scheduled)</h2>
        {ongoingNotification && (
          <p>
            Ongoing: {ongoingNotification.title}. {ongoingNotification.body}
          </p>
        )}
        {displayedNotifications.map(({ id, title, body }) => (
          <button key={id} onClick={() => simulator.pressNotification(id)}>
            {title}: {body}
          </button>
        ))}
      </section>
      <section>
        <h2>Shared and opened</h2>
        {actions
          .filter(action => action.type !== 'haptic')
          .map(({ detail, uri }, index) => (
            <p key={index}>
              {uri ? (
                <a href={uri} download={detail}>
                  {detail}
                </a>
              ) : (
                detail
              )}
            </p>
          ))}
      </section>
      <section>
        <h2>Email</h2>
        {emails.slice(-5).map(({ recipient, subject, body }, index) => (
          <details key={index}>
            <summary>
              {recipient}: {subject}
            </summary>
            <p>{body}</p>
          </details>
        ))}
      </section>
    </>
  );
}
