import { readProjectFile } from '../../test/projectFiles';

const SWIFT_FILE = 'ios/Zonebell/Billing/BillingModule.swift';
const EXPORTS_FILE = 'ios/Zonebell/Billing/BillingModuleExports.m';
const KOTLIN_FILE =
  'android/app/src/main/java/app/zonebell/billing/BillingModule.kt';
const ADAPTER_FILE = 'src/adapters/billing.js';

function listCaptures(file, pattern) {
  return [...readProjectFile(file).matchAll(pattern)]
    .map(([, capture]) => capture)
    .sort();
}

it.each([
  [SWIFT_FILE, /@objc\((\w+):/g],
  [EXPORTS_FILE, /RCT_EXTERN_METHOD\((\w+):/g],
  [KOTLIN_FILE, /@ReactMethod\s+fun (\w+)\(.*Promise\)/g],
])('%s exports the methods that the adapter calls', (file, pattern) => {
  const calledMethods = listCaptures(ADAPTER_FILE, /ZonebellBilling\.(\w+)\(/g);

  expect(listCaptures(file, pattern)).toEqual(calledMethods);
});

it.each([SWIFT_FILE, KOTLIN_FILE])(
  '%s emits the event that the adapter observes',
  file => {
    const [eventName] = listCaptures(ADAPTER_FILE, /_EVENT = '(\w+)'/g);

    expect(readProjectFile(file)).toContain(`"${eventName}"`);
  },
);
