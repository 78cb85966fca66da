// What generated messages are made of. Invented, model-labelled. A | parts the
// choices, and the placeholders are listed in generatedMessages.js.

/** `numbers` are in national form, grouped as people there group them. */
export const COUNTRIES = {
  US: {
    numbers:
      '(415) %##-####|212-%##-####|312.%##.####|646 %## ####|1-800-%##-####|(206)%##-####',
    leads:
      'Call me at <>|my cell is <>|Text <> when you are outside|Dana <>|<>|You can reach the front desk on <>|Ph: <>|Try Luis, <>',
    others:
      '!## Pine St, San Francisco, CA 94###|Apt !|Suite !##|Springfield, IL 62###-####|Order #!########|Your confirmation number is !#########|Open !am-!pm|Total $!,###.##|See you at !.|Routing 0########, account !#########|Tracking 9400 #### #### #### #### ##|24 hours|! bedrooms|Gate code ####|Due {m}/{d}/2027|1Z999AA1##########',
  },
  GB: {
    numbers:
      '074## ######|079## ### ###|020 7### ####|0161 4## ####|(01632) !#####|0113 2######',
    leads:
      'Give me a ring on <>|Mob <>|Tel: <>|Gareth <>|<>|Any problems, <> is best|My new number: <>',
    others:
      '!# High Street, Leeds LS! !AB|Flat !#|London SW1A !AA|Sort code ##-##-## Acc !#######|Booking ref !########|£!#.50 per hour|Mon-Fri 0900-1730|GB## NWBK #### #### #### ##|VAT no. !## #### ##|{d}/{m}/27|Parcel RR#########GB|!# mins away',
  },
  DE: {
    numbers:
      '0171 !######|0176 !#######|0151 2### ####|030 / !## ## ##|(089) !#####-##|040-!#######|0160/!######|0172 !## ## ##',
    leads:
      'Ruf mich an: <>|Meine Nummer ist <>|Handy <>|Jonas <>|<>|Erreichbar unter <>|Bei Fragen <>',
    others:
      'Hafenweg !#, 20### Hamburg|Dresden 01###|IBAN DE## #### #### #### #### ##|Kundennummer !########|Rechnung Nr. 2027-#####|!.###,00 €|am {d}.{m}.2027|1# Uhr|Mo-Fr 9-12 14-18 Uhr|Sendung 00340###############|Zimmer !##|Steuernummer !#/###/#####',
  },
  FR: {
    numbers: '06 1# ## ## ##|07.6#.##.##.##|01 4# ## ## ##|06-2#-##-##-##',
    leads:
      'Appelle-moi au <>|Tél. : <>|Mon portable <>|Camille <>|<>|Joignable au <>|Voici le sien : <>',
    others:
      '!# rue des Lilas, 750## Paris|Lyon 6900#|Ménage !#€|vers 1#h30|IBAN FR76 #### #### #### #### #### ###|SIRET !## ### ### 000##|Commande n° !#########|le {d}/{m}/2027|! personnes|Digicode ####|!## 000 €',
  },
  ES: {
    numbers: '6## ## ## ##|6## ### ###|91 2## ## ##|93 4## ####',
    leads:
      'Llámame al <>|Móvil: <>|Mi número es <>|Lucía <>|<>|Cerrajero <>|Pregunta por Pau en el <>',
    others:
      'Calle Mayor !#, 280## Madrid|Piso !|24 horas|ES## #### #### #### #### ####|Localizador !#########|Pedido 6########|DNI !#######Z|!.###.000 euros|el {d}-{m}-2027|de 9 a 14|de 10.00 a 14.30',
  },
  IT: {
    numbers: '333 ### ####|347 #######|02 !### ####|06.!#######|320 ### ## ##',
    leads:
      'Chiamami al <>|Cell. <>|Il mio numero è <>|Giulia <>|<>|Per info <>',
    others:
      'Via Roma !#, 001## Roma|Milano 201##|P.IVA 0##########|Prenotazione 3#########|IT60 X054 #### #### #### #### ###|€ !##,00|ore 1#.30|il {d}/{m}/2027|interno !#|! notti',
  },
  PT: {
    numbers: '91# ### ###|96# ## ## ##|21 3## ####',
    leads: 'Liga-me para o <>|Telemóvel <>|Inês <>|<>|O meu contacto é <>',
    others:
      'Rua Augusta !##, 11##-### Lisboa|Porto 40##-###|NIF 2########|Entidade ##### Referência !## ### ###|PT50 #### #### ########### ##|!# euros|às 1#h|Reserva !#########|dia {d}/{m}',
  },
  NL: {
    numbers: '06-1#######|06 2# ## ## ##|020 !## ####|010 - !## ## ##',
    leads: 'Bel me op <>|Mobiel: <>|Sanne <>|<>|Je kunt appen naar <>',
    others:
      'Keizersgracht !##, 10## AB Amsterdam|NL## ABNA 0### #### ##|KvK !#######|Bestelnummer !#########|€ !#,-|om 1#.15 uur|op {d}-{m}-2027|Kamer !#|3SABCD#########',
  },
  DK: {
    numbers: '2# ## ## ##|4### ####|31 ### ###',
    leads: 'Ring til mig på <>|Tlf. <>|Mit nummer er <>|Freja <>|<>',
    others:
      'Vesterbrogade !##, 16## København|Aarhus 8000|CVR 3#######|Reg. #### konto ##########|Ordrenr. 2#######|!.### kr.|kl. 1#.30|den {d}.{m}.2027|! personer',
  },
  BR: {
    numbers: '(11) 9####-####|21 9#### ####|(31) 3###-####|11 9########',
    leads: 'Me liga no <>|Zap <>|Meu celular é <>|João <>|<>|Fala com ele: <>',
    others:
      'Av. Paulista, !###|CEP 013##-###|São Paulo - SP, 04###-###|CPF ###.###.###-##|CNPJ ##.###.###/0001-##|R$ !.###,00|Pedido !#########|Agência #### conta #####-#|às 1#h|dia {d}/{m}/2027|apto !##',
  },
  MX: {
    numbers: '55 !### ####|(33) !###-####|222 !## ####|81 !# ## ## ##',
    leads: 'Márcame al <>|Cel <>|Mi whats es <>|Ximena <>|<>|Informes <>',
    others:
      'Av. Reforma !##, C.P. 06###|CLABE 0#################|Folio !#########|$!#,###|Guía !#########|a las 1#:30|Tarjeta 4### #### #### ####|Depto !##',
  },
  IN: {
    numbers: '98### #####|099### #####|70##-###-###|011-2#######|88# ### ####',
    leads:
      'Pls call <>|Mob: <>|Ravi <>|<>|Driver details: Suresh <>|मेरा नंबर <> है',
    others:
      'Plot !#, MG Road, Bengaluru 560###|Mumbai - 400 0##|PNR !#########|OTP ######|Rs. !,##,###|A/c no !##########|UPI ref !###########|Aadhaar !### #### ####|KA 0! AB ####|on {d}-{m}-2027',
  },
  JP: {
    numbers: '090-!###-####|03-!###-####|080 !### ####|03(!###)####',
    leads: '電話は<>です|連絡先：<>|田中 <>|<>|<>までお願いします',
    others:
      '〒150-####|渋谷区神南1-!#-!|予約番号 !#########|!,###円|2027年!月1#日|1#時30分|口座 !######|お問い合わせ番号 !###-####-####|!##号室',
  },
  RU: {
    numbers: '8 (912) ###-##-##|8 916 ### ## ##|8-903-###-####|(495) !##-##-##',
    leads: 'Позвони мне <>|Тел. <>|Мой номер <>|Ольга <>|<>',
    others:
      'ул. Ленина, д. !#, кв. !##|Москва 101###|Заказ №!########|ИНН 77########|! ### руб.|Карта 2202 #### #### ####|{d}.{m}.2027|с 9 до 18',
  },
  AU: {
    numbers: '041# ### ###|(02) 9### ####|03 8### ####|1300 ### ###',
    leads: 'Give us a buzz on <>|M: <>|Shaz <>|<>|Bookings <>',
    others:
      '!/!# George St, Sydney NSW 2000|BSB 06#-### Acct !#######|ABN !# ### ### ###|Invoice !#######|$!## per night|Unit !|{d} Jan 2027',
  },
  SG: {
    numbers: '91## ####|81##-####|62## ####',
    leads: 'WhatsApp me at <>|HP <>|Wei Ling <>|<>|Can call <> anytime',
    others:
      'Blk !## Bedok North #0!-###|Singapore 46####|Booking ID 9#######|S$!##|UEN 20#######K|Acct !##-#####-#|!pm to !pm',
  },
};

/** Found in messages from anywhere. */
export const ANYWHERE =
  '52.5#####, 13.4#####|-33.8##### 151.2#####|192.168.!#.1##|2027-{m}-{d}|2027/{m}/{d} 1#:45|https://maps.example/p/!#########|kit!######@mail.example|HM!#######|!#|1990-2027|👍';

export const CHAT_STAMPS =
  '[{m}/{d}/27, !:0# AM] Dave:|[1#:3#, {d}/{m}/2027] Maria:|{d}.{m}.27, 1#:2# - Alex:';

/** Leads with a word that can also name a code. */
export const CODED_LEADS =
  'DHL driver <>|Tax guy <>|Booking agent <>|Parcel man: <>|To order <>|Reservation team, <>|Ticket seller <>';
