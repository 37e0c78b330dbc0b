export function createFakePush() {
  let messageListener = null;
  let reminders = [];
  let isPermitted = true;

  const emitMessage = message => messageListener?.(message);

  return {
    register: async () => isPermitted,
    hasPermission: async () => isPermitted,
    async openSettings() {},
    onMessage(listener) {
      messageListener = listener;
      return () => {
        messageListener = null;
      };
    },
    deliver: async message => emitMessage(message),
    async schedule(nextReminders) {
      reminders = nextReminders;
    },
    async clear() {
      reminders = [];
    },

    // Controls
    emitMessage,
    getReminders: () => reminders,
    setPermitted(value) {
      isPermitted = value;
    },
  };
}
