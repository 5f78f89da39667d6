import { createWordSet } from '../patterns';
import { INDIAN_ALERT_WORDS } from './indianWords';

/** The words of a plain credit alert. None, by itself, states a purpose, a condition or another rail. */
export const ALERT_WORDS = createWordSet(
  `a an the and is are was were has have had been got it its there here we our us you your yours
  ur yr ve re this that which same just now real also already only stands no
  to in into on at by for from frm fr fm of with via thru thro through using vide towards as under
  hv hs wid wth thr mr ms mrs way means behalf favour favor among about around
  having bearing over against being after per below following follows

  dear hi hello hey greetings namaste namaskar namaskaram vanakkam customer cust client user users
  merchant member partner patron sir madam valued esteemed holder accountholder please kindly
  alert update info information notification intimation advice confirmation receipt note
  inform informed notify confirm confirmed confirms pleased happy glad delighted wish advise
  great good morning afternoon evening news yay woohoo hurray ka ching congratulations congrats
  thanks thank regards team
  details detail det desc description narration narr particular particulars remarks category mode channel
  method source status type

  credit credited cred crd crdt crdtd crtd cr received recieved recd rcvd recvd deposited deposit dep added
  collected collection landed arrived reached remittance remitted came come hit posted made taken place processed recorded
  reflected reflects shows showing accepted effected booked applied occurred registered entry fresh incoming inward inbound new instant instantly online digital directly safely
  debited sent paid transferred transfer trf tfr scan scanned scanning
  payment payments pymt pmt transaction trans tran txn trxn trn sale money fund funds amount amt sum
  amounting worth rs inr rupee rupees
  success successful successfully succeeded complete completed done approved

  account acct acc ac savings saving sav current curr sb ca cd od cc business primary joint
  bank bk branch br ltd limited ending linked mapped associated held maintained
  upi unified interface npci vpa qr code virtual address handle id app mobile mob mb phone
  banking onl static dynamic soundbox store shop outlet counter aadhar aadhaar terminal tid mid auth msg ordering party
  ref refno reference refid retrieval rrn utr txnid upiref num number name sender payer remitter
  ifsc subject clearing clearance

  date dated dt dtd time today am pm ist hrs hours value
  mon tue wed thu fri sat sun monday tuesday wednesday thursday friday saturday sunday
  jan feb mar apr may jun jul aug sep sept oct nov dec january february march april june july
  august september october november december

  bal balance av avb avl avbl avlbl aval avail available balrs total tot clear clr
  final updated prev previous opening closing count ledger combined effective net present

  ${INDIAN_ALERT_WORDS}`
);

/** Words of banks' and payment apps' names. Some are also people's names. */
export const BRAND_WORDS = createWordSet(
  `airtel au axis bandhan baroda bob boi canara canarabank cboi central chartered city csb gramin overseas punjab national sind south cub dbs dcb
  dhanlaxmi digibank dns equitas esaf federal fino first hdfc hsbc icici idbi idfc india indian
  indusind iob ippb jana jio jk jpb jpbl jupiter karnataka kbl kgb kotak kvb mahabank maharashtra
  nsdl nsdlpb pnb ppbl psb rbl saraswat sbi scb sfb sib slice stanchart standard state svc tmb ubi uco
  ujjivan union utkarsh world yes yono biz mpay bhim phonepe paytm एसबीआई पीएनबी बीओआई बीओबी बड़ौदा google gpay pay amazon bharat bharatpe`
);

/** Alert words that are also the names of people or shops, as in "Priya" and "Sahu mobile shop". */
export const NAME_WORDS = createWordSet(
  `priya rashi mila shesh gaya jama bal april may june jan sun mon sat sir
  mobile shop store outlet business digital online good great fresh new morning`
);

export const FUNCTION_WORDS = createWordSet(
  `is are was were has have had been being could as at by for from in into on to with under towards
  against posted paid sent the this that your our but if when once से में को द्वारा`
);
