import i18n from '../locales';

const UNITS = [
  { name: 'gigabytes', byteCount: 1024 ** 3 },
  { name: 'megabytes', byteCount: 1024 ** 2 },
  { name: 'kilobytes', byteCount: 1024 },
  { name: 'bytes', byteCount: 1 },
];

export function formatFileSize(byteCount) {
  const unit = UNITS.find((candidate) => byteCount >= candidate.byteCount) ?? UNITS.at(-1);
  const size = byteCount / unit.byteCount;
  const formattedSize = size.toLocaleString(i18n.language, { maximumFractionDigits: size < 10 ? 1 : 0 });
  return i18n.t(`common.fileSize.${unit.name}`, { size: formattedSize });
}
