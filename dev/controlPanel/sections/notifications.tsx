import { sortBy, uniqBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { PermissionButtons } from '../PermissionButtons';
import type { ControlSection, ControlsProps } from '../section';

const TIME_FORMAT = new Intl.DateTimeFormat('en', {
  weekday: 'short',
  hour: 'numeric',
  minute: 'numeric',
});

function NotificationControls({ preview }: ControlsProps): ReactElement {
  const { pushGateway, lifecycle } = preview;
  const notifications = sortBy(pushGateway.pendingNotifications, ['epochMs']);
  return (
    <>
      <PermissionButtons
        selectedStatus={pushGateway.permission}
        onChange={status => {
          pushGateway.permission = status;
          lifecycle.reenterForeground();
        }}
      />
      <p>{notifications.length} pending</p>
      {uniqBy(notifications, ({ title }) => title).map(({ id, title, epochMs }) => (
        <button key={id} onClick={() => pushGateway.pressNotification(id)}>
          Tap “{title}” ({TIME_FORMAT.format(epochMs)})
        </button>
      ))}
    </>
  );
}

export const section: ControlSection = { title: 'Notifications', Controls: NotificationControls };
