const DELIVERY_INTERVAL_MS = 1000;

const SETTINGS_FIXES = {
  notifications: { permission: 'granted' },
  exactAlarms: { areExactAlarmsAllowed: true },
};

function omitIds(notifications, ids) {
  return notifications.filter(({ id }) => !ids.includes(id));
}

function upsertById(notifications, additions) {
  return [
    ...omitIds(
      notifications,
      additions.map(({ id }) => id),
    ),
    ...additions,
  ];
}

/** A Notifier that keeps its notifications in `simulator` and delivers them by its clock. */
export function createSimulatedNotifier(simulator) {
  const { getState, setState } = simulator;
  let actionHandler = null;

  function deliverDueNotifications() {
    const { scheduled, displayed, badgeCount, permission } = getState();
    const nowMs = simulator.getNowMs();
    const due = scheduled.filter(({ fireAtMs }) => fireAtMs <= nowMs);
    if (due.length === 0) {
      return;
    }
    setState({ scheduled: scheduled.slice(due.length) });
    if (permission === 'granted') {
      setState({
        displayed: upsertById(displayed, due),
        badgeCount: due.at(-1).badgeCount ?? badgeCount,
        isTrayOpen: true,
      });
      due.forEach(notification =>
        actionHandler?.({ type: 'delivered', notification }),
      );
    }
  }

  async function schedule(notifications) {
    const scheduled = upsertById(getState().scheduled, notifications);
    setState({ scheduled: scheduled.sort((a, b) => a.fireAtMs - b.fireAtMs) });
    deliverDueNotifications();
    return [];
  }

  async function removeDisplayed(ids) {
    setState({ displayed: omitIds(getState().displayed, ids) });
  }

  async function getStatus() {
    const { permission, platform, areExactAlarmsAllowed } = getState();
    const isAndroid = platform === 'android';
    return {
      permission,
      isSoundEnabled: true,
      isChannelBlocked: isAndroid ? false : null,
      areExactAlarmsAllowed: isAndroid ? areExactAlarmsAllowed : null,
      isBatteryRestricted: isAndroid ? false : null,
    };
  }

  async function requestPermission() {
    if (getState().permission === 'undetermined') {
      setState({ permission: 'granted' });
    }
  }

  /** Presses `notification` ('open') or one of its buttons. */
  async function pressNotification(notification, type) {
    await removeDisplayed([notification.id]);
    await actionHandler({ type, notification });
  }

  simulator.watchField('advancedMs', deliverDueNotifications);
  setInterval(deliverDueNotifications, DELIVERY_INTERVAL_MS);

  return {
    schedule,
    removeDisplayed,
    getStatus,
    requestPermission,
    pressNotification,
    configure: async actionLabels => setState({ actionLabels }),
    cancel: async ids =>
      setState({ scheduled: omitIds(getState().scheduled, ids) }),
    listScheduled: async () => getState().scheduled,
    listDisplayed: async () => getState().displayed,
    setBadge: async badgeCount => setState({ badgeCount }),
    openSettings: async page =>
      simulator.changeInBackground({ ...SETTINGS_FIXES[page] }),
    onAction: handler => {
      actionHandler = handler;
    },
  };
}
