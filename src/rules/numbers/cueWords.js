// The words that say what the digits beside them are, as the text of patterns.
import { anyWord, CASED_LETTER } from '../characters';

/** These need no colon after them, and are never a name. */
export const PHONE_WORD = String.raw`(?:t[eé]l(?:[eé](?:phone|fon[eo]?))?|tfno|tlf|ph(?:one)?|mob(?:ile?)?|m[oó]vil|cel(?:l|ular)?|handy|portable|whatsapp|fax|тел(?:ефон)?|моб|电话|電話|手机|전화)(?:\s(?:number|no\.))?`;

export const FAX = anyWord(
  `fax* telefax faks f(?=:) факс 传真 ファックス 팩스`,
);
export const MOBILE =
  anyWord(`cell* cel celular mob mobi[el]* m[oó]vil telem[oó]vel
  handy* portable gsm hp kom(?=[.:]) wa [mc](?=:) whats* zap моб* 手机 携帯 휴대폰`);
export const DEVICE = `${FAX}|${MOBILE}|${anyWord(`${PHONE_WORD} [tpodw](?=:)`)}`;
export const PLACE =
  anyWord(`office work home direct main landline desk büro privat
  festnetz* bureau fixe oficina fij[oa] fixo casa ufficio kantoor`);

export const TO_CALL = anyWord(`call(?:s|ing)? text* txt sms dial
  ring[ae]?r? reach* conta[ck]t* contatt?o *phone t[eé]l[eé][fp]* hotline helpline ruf*
  anruf* erreich* *appel* joign* ll[aá]m* m[aá]rca* lig[au]* chiam* bel bellen bereik*
  *dzwo[nń]* soita puh* ara arayın hubungi gọi *звон* тел* 連絡 联系 致电 연락 फ़?ोन कॉल
  اتصل هاتف جوال โทร (?:my|new|meine?|mi|mio|mon|meu|mijn|mitt?|m[oó]j|мой)_(?:n[uú]m*|номер|#)`);
export const CALLING = `(?:${DEVICE}|${PLACE}|${TO_CALL})(?: ?[#№])?`;

/** Bookings, orders, parcels, accounts and papers. Their plurals often head a number. */
const CODE = anyWord(`booking reservation confirma* conf ref r[eé]f[eé]r* order
  invoice receipt ticket tracking parcel package shipment awb pnr dhl ups usps fedex
  case(?=_[n#]) claim policy member* serial id account acct? a/c routing card iban bsb
  code pin otp pass(?:port|word)? licen[cs]e vat tax ssn abn isbn imei zip transaction
  lat(?:itude)? lon(?:gitude)? lng [a-zäöüåø]{3,20}-?(?:nummer|nr|code) buchung* auftrag
  bestell* rechnung sendung kont[oa] konto* blz plz commande réservation facture colis suivi
  dossier compte sire[nt] reserva localizador pedido fac?tura folio gu[ií]a seguimiento
  rastre* encomenda cuenta conta tarjeta cartão clabe c[oó]digo protocolo dni ni[fp] cpf
  cnpj ordine prenotazione codice fattura spedizione iva reservering rekening kvk ordre?
  cvr zamówieni* rezerw* przesył* sipariş* rezervasyon aadhaar заказ* брон* сч[её]т*
  карт* код инн 予約 注文 口座 (?<!電話|携帯)番号 订单 单号 账号 주문 예약 계좌
  운송장 الطلب الحجز حساب waybill voucher meter pw takip resi kode [〒#№]`);

const CASED = CASED_LETTER.source;
const CLAUSE_END = new RegExp(`[\\d!?,;。、]|${CASED}{5}(?<!nr)\\.`);
// A code follows its word within two others.
const CUE = new RegExp(
  `(${CALLING})|${CODE}(?=\\S*(?:\\s+\\S+){0,2}\\W*$)|(${CASED}-?$)`,
  'gi',
);
// In any language, these mostly name a register: PESEL, "Org. nr."
const ABBREVIATION =
  /(?:\b[A-Z]{3,6}(?: [A-Z]{2})?|\b[Nn](?:r|o[.:]|[°º]))\W*$/;

/** The nearest telling word: 'calling', 'code', 'abbreviation', or 'joined' to the digits. */
export const cueBefore = (text, at) => {
  const clauses = text.slice(Math.max(0, at - 40), at).split(CLAUSE_END);
  const cue = [...clauses.at(-1).matchAll(CUE)].pop();
  if (cue?.[1]) return 'calling';
  if (cue) return cue[2] ? 'joined' : 'code';
  return ABBREVIATION.test(clauses.at(-1)) ? 'abbreviation' : undefined;
};
