import i18n from '../locales';

const UNITS = [
  { name: 'bytes', byteCount: 1 },
  { name: 'kilobytes', byteCount: 1024 },
  { name: 'megabytes', byteCount: 1024 ** 2 },
  { name: 'gigabytes', byteCount: 1024 ** 3 },
];

/** Uses at most three digits, because `1,020 MB` reads as more than `1 GB`. */
export function formatFileSize(byteCount) {
  const unit = UNITS.find((candidate) => Math.round(byteCount / candidate.byteCount) < 1000) ?? UNITS.at(-1);
  const size = byteCount / unit.byteCount;
  const formattedSize = size.toLocaleString(i18n.language, { maximumFractionDigits: size < 10 ? 1 : 0 });
  return i18n.t(`common.fileSize.${unit.name}`, { size: formattedSize });
}
