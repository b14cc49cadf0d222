// Node reads the default locale from the machine once, at startup. Tests expect US English.
const DEFAULT_LOCALE = 'en-US';

function pinConstructor<Formatter extends new (...parameters: never[]) => object>(
  formatter: Formatter,
): Formatter {
  return new Proxy(formatter, {
    construct: (target, [locales = DEFAULT_LOCALE, options]) =>
      Reflect.construct(target, [locales, options]),
  });
}

Intl.NumberFormat = pinConstructor(Intl.NumberFormat);
Intl.DateTimeFormat = pinConstructor(Intl.DateTimeFormat);

// eslint-disable-next-line no-extend-native
Number.prototype.toLocaleString = function (
  this: number,
  locales?: Intl.LocalesArgument,
  options?: Intl.NumberFormatOptions,
) {
  return new Intl.NumberFormat(locales, options).format(this);
};
