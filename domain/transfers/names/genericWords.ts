import { editDistance } from './spelling';
import { wordSet, type Word } from './words';

/** Words that say what an organisation does, and not which one it is. */
const TRADE_WORDS = wordSet(`
  agenzia agricola agricolo agriturismo albergo alimentari ambulatorio amici architettura
  arredamenti artigiana assicurazioni associati associato associazione autofficina autoscuola
  autotrasporti azienda banca bar biologica birrificio bottega caffe calzaturificio cantina
  cantine carrozzeria cartoleria caseificio centro ceramiche cinema circolo clinica club comitato
  commerciale commercialisti compagnia comprensivo comune comunita condominio consorzio
  consulenza consulting costruzioni culturale dentistico dilettantistica distribuzione ditta edile
  edilizia editrice edizioni elettrica elettrici energia ente estetico falegnameria farmacia fattoria
  federazione ferramenta figli flli fondazione forniture frantoio fratelli funebre funebri
  gelateria gioielleria group gruppo holding hotel idraulica immobiliare impianti impresa
  industria industriale industrie ingegneria intl international internazionale istituto italia italiana
  laboratorio lavanderia legale libreria logistica macelleria meccanica meccaniche molino
  musicale nazionale notarile odontoiatrico officina officine oleificio onoranze osteria ottica
  palestra panificio parrocchia pasticceria pastificio pizzeria polisportiva pulizie ristorante
  ristorazione salumificio sartoria scuola service servizi sistemi soluzioni sportiva sportivo
  studio tabaccheria teatro tecnico termoidraulica tipografia trasporti trattoria unione
  universita veterinaria vetreria viaggi vivai vivaio volontari volontariato
  agraria asilo cascina generali grafica informatica medico noleggio podere serigrafia serramenti
  apotheke autohaus backerei bau brauerei druckerei gasthof gebruder gemeinde gesellschaft
  handels metzgerei praxis schreinerei sohne stadtwerke stiftung tischlerei verein verlag weingut
  association atelier ateliers boulangerie cabinet compagnie domaine editions etablissements
  fondation freres garage librairie pharmacie restaurant societe transports
  asociacion associacao bodegas construcciones fundacao fundacion hermanos panaderia talleres
  transportes bakkerij stichting vereniging fundacja brothers bros company engineering foundation
  services solutions systems technologies trading transport
`);

export const isTradeWord = (word: Word) => TRADE_WORDS.has(word.text);

/** What legal forms are spelled out with. Few people write them in full and without a slip. */
const FORM_WORDS = wordSet(`
  accomandita associazione cooperativa dilettantistica ente limitata organizzazione promozione
  responsabilita semplice semplificata settore sociale societa terzo volontariato
`);

const LONG_ENOUGH_TO_MISSPELL = 9;

const isCutFrom = ({ text, dotted }: Word, full: string) =>
  dotted && text.length > 2 && full.startsWith(text);

export const isFormWord = (word: Word) =>
  [...FORM_WORDS].some(
    full =>
      full === word.text ||
      isCutFrom(word, full) ||
      (full.length >= LONG_ENOUGH_TO_MISSPELL &&
        Math.abs(full.length - word.text.length) < 2 &&
        editDistance(word.text, full) === 1),
  );

export const isTradeWordOrCut = (word: Word) =>
  isTradeWord(word) || [...TRADE_WORDS].some(full => isCutFrom(word, full));
