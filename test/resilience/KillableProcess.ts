/** Services whose calls read or change what outlives a launch. */
const PERSISTENT_SERVICE_NAMES = [
  'keyValueStore',
  'fileStore',
  'scanFileStore',
  'voiceFileStore',
  'recognizer',
];
/** Services that a dead process must not reach, but whose calls are no points of interest. */
const OTHER_SERVICE_NAMES = ['wordStore', 'transport', 'fileUploader', 'fileSharer'];

const suspendForever = () => new Promise(() => {});

function wrapMethods(service, runCall) {
  const methods = Object.entries(service).filter(([, value]) => typeof value === 'function');
  return Object.fromEntries(
    methods.map(([name, method]) => [name, (...args) => runCall(name, method.bind(service), args)]),
  );
}

/** Returns the part of a call that can take effect before a kill. SQLite makes each single statement atomic. */
function truncateArguments(methodName, args, fraction) {
  if (methodName === 'appendBytes')
    return [args[0], args[1].subarray(0, Math.round(args[1].length * fraction))];
  if (methodName !== 'executeScript') return fraction < 0.5 ? undefined : args;
  const statements = args[0].split(';');
  return [statements.slice(0, Math.round(statements.length * fraction)).join(';')];
}

/** One launch of the app on `phone`. It dies during its I/O call `callIndex`, of which `fraction` takes effect. */
export class KillableProcess {
  callCount = 0;
  isKilled = false;

  constructor(phone, { callIndex = Infinity, fraction = 0 } = {}) {
    const runOtherCall = (_name, method, args) => (this.isKilled ? suspendForever() : method(...args));
    const runPersistentCall = (name, method, args) => {
      if (this.isKilled || this.callCount++ !== callIndex) return runOtherCall(name, method, args);
      this.isKilled = true;
      const truncatedArguments = truncateArguments(name, args, fraction);
      if (truncatedArguments) void method(...truncatedArguments);
      return suspendForever();
    };
    this.phone = phone;
    this.services = {
      ...phone.services,
      openSqlConnection: async () => wrapMethods(phone.storage.connection, runPersistentCall),
    };
    for (const name of PERSISTENT_SERVICE_NAMES)
      this.services[name] = wrapMethods(phone.services[name], runPersistentCall);
    for (const name of OTHER_SERVICE_NAMES)
      this.services[name] = wrapMethods(phone.services[name], runOtherCall);
  }

  /** Kills the process if it still lives, and drops its open transaction as SQLite's recovery would. */
  async terminate() {
    this.isKilled = true;
    jest.clearAllTimers();
    await this.phone.storage.connection.executeScript('SAVEPOINT any_transaction; ROLLBACK');
  }
}
