import * as Sentry from '@sentry/react-native';

// Error messages quote links, which hold slugs, phone numbers, queries and coordinates.
const SENSITIVE_TEXT_PATTERNS = [
  // URLs. A label in a maps URL may contain spaces, so the rest of the line goes too.
  /\b(?:[a-z][a-z\d+.-]*:\/\/|geo:|tel:).*/gi,
  // In-app routes.
  /\/(?:place\/|[\w()-]*\?).*/g,
  // Serialized values, such as the payload of a navigation action or a stored list.
  /[{[]\s*["{].*/gs,
  // Coordinates.
  /-?\b\d{1,3}\.\d{3,}/g,
];

function redactText(text: string | undefined): string | undefined {
  return (
    text &&
    SENSITIVE_TEXT_PATTERNS.reduce((result, pattern) => result.replace(pattern, '[redacted]'), text)
  );
}

function removePersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  // The native SDK contributes an installation id, a hash of the device id and its own breadcrumbs.
  delete event.user;
  delete event.contexts?.device?.id;
  delete event.contexts?.app?.device_app_hash;
  delete event.breadcrumbs;
  delete event.request;
  // `extra` holds the fields of a thrown value that is not an Error.
  delete event.extra;

  event.message = redactText(event.message);
  for (const exception of event.exception?.values ?? []) {
    exception.value = redactText(exception.value);
  }
  return event;
}

/** Reports crashes, and nothing else, to `dsn`. Without a `dsn`, Sentry stays off. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) {
    return;
  }
  // Trace, profile and replay sample rates are absent because even 0 installs their integrations.
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    maxBreadcrumbs: 0,
    beforeBreadcrumb: () => null,
    beforeSend: removePersonalData,
  });
}

/** Reports an error that an error boundary caught. Uncaught errors are reported automatically. */
export function reportCrash(error: unknown): void {
  Sentry.captureException(error);
}
