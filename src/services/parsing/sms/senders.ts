/** `unlisted` is a registered business that may or may not be a bank. */
export type SenderKind = 'bank' | 'unlisted' | 'rejected';

const BANK_CODES = new Set(
  `AIRBNK AUBANK AXISBK BDNSMS BOBSMS BOBTXN BOIIND CANBNK CBSSBI CENTBK CUBANK CUBLTD
  DBSBNK DHANBK DNSBNK EQUTAS FEDBNK FINOBK HDFCBK ICICIB ICICIT IDBIBK IDFCFB INDBNK
  INDUSB IOBCHN IPBMSG JANABK JIOPBS JKBANK KBLBNK KGBANK KOTAKB KVBANK KVBUPI MAHABK
  NSDLPB PAYTMB PNBSMS PSBANK RBLBNK SARBNK SBIINB SBIPSG SBIUPI SCBANK SIBSMS SLICEIT
  TMBANK UCOBNK UJJIVN UNIONB YESBNK ATMSBI BANDHN BOBUPI CSBBNK DCBANK DCBBNK EQUTAT
  FEDFIB HDFCBN HSBCIN ICICIO JRGBNK KOTAKD KVGBBK PNBBNK SBIBNK SBYONO SPBALT SSFBNK
  SUDICO SVCBNK UTKBNK WBGBNK BOIBNK IDFCBK EQUITS INBUPI SLCEIT DGBSMS GRTRBN IOBMSG`.split(
    /\s+/
  )
);

// An operator prefix, the registered code, and a service or transaction suffix. `-P` is a promotion.
const HEADER = /^(?:[A-Z]{2}-)?([A-Z][A-Z0-9]{4,8})(?:-[ST])?$/;
const PREFIX_LENGTH = 2;

export function classifySender(sender: string): SenderKind {
  const code = HEADER.exec(sender.trim().toUpperCase())?.[1];
  if (code === undefined) {
    return 'rejected';
  }
  return BANK_CODES.has(code) || BANK_CODES.has(code.slice(PREFIX_LENGTH))
    ? 'bank'
    : 'unlisted';
}
