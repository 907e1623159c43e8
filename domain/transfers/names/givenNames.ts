import { wordSet } from './words';

/** Common given names that are seldom surnames. They tell which end of a name is which. */
export const GIVEN_NAMES = wordSet(`
  adriana adriano agnese agnieszka alberto aldo alessandra alessandro alessia alessio alexander
  alexandru alfredo alice ana andrea andreas andrei andrzej angela angelo anna anne antonella
  antonietta antonio arianna assunta aurora barbara beatrice benedetta bruna camilla carla carlo
  carlos carmela carmen carmine caterina cecilia cesare chiara cinzia claire claudia claudio
  concetta cristian cristina daniela daniele dario davide debora diego domenico donatella edoardo
  elena eleonora elisa elisabeth elisabetta emanuela emanuele emilia emilio emma enrico enzo erik
  erika ettore eugenio eva fabio fabrizio federica federico filippo filomena flavia flavio franca
  francesca francesco francisco francois gabriele gabriella gaetano gaia gemma gennaro giacomo
  giada giancarlo gianfranco gianluca gianni ginevra gino giorgia giorgio giovanna giovanni
  giulia giuliana giulio giuseppe giuseppina grazia graziella greta guido hans henrik ida ilaria
  ingrid ioan ioana irene isabel isabella isabelle ivan jacopo jan javier jean joao johann
  johannes john jose josef juan jurgen karl katarzyna klaus krzysztof lars laura leonardo letizia
  lidia loredana lorenzo luca lucia luciana luigi luis luisa maddalena manuel manuela marcello
  marco margherita maria marie marina mario marta martina massimiliano massimo matilde matteo
  mattia maurizio michael michela michele miguel mihai mirko monica nadia nicola nicoletta noemi
  ornella paola paolo pasquale patrizia pedro philippe piero pierre pietro piotr raffaele
  raffaella renata renato riccardo rita roberta roberto rosanna rosaria rossella sabrina salvatore
  samuele sandra sandro sara serena sergio silvana silvia silvio simona sofia sonia sophie stefan
  stefania stefano susanna teresa tiziana tomasz tommaso ugo umberto ursula valentina valeria
  vasile veronica vincenzo vittoria vittorio wolfgang
`);

// Each line starts with a name, followed by its nicknames and its other spellings.
const FORMS = `
  giuseppe beppe peppe pino peppino josef
  giuseppina pina giusy giusi
  alessandro sandro ale alex
  alessandra sandra ale
  antonio toni tonino anton
  luigi gigi
  vincenzo enzo
  lorenzo renzo
  salvatore salvo toto turi
  francesco ciccio checco franz
  giovanni gianni nanni johann
  domenico mimmo
  filippo pippo
  massimiliano max
  elisabetta betta betty
  concetta cetty
  gaetano tano
  raffaele lello
  roberto roby
  federico fede
  federica fede
  josef sepp
  johannes hans hannes
  alexander alex sascha
  francisco paco
  jose pepe
  william bill will
  robert bob rob
  michael mike
  thomas tom
  elizabeth liz beth
  katarzyna kasia
  muhammad mohamed mohammed
  yusuf youssef
`
  .trim()
  .split('\n')
  .map(line => line.trim().split(' '));

const isFormOf = (form: string, name: string) =>
  FORMS.some(([full, ...forms]) => full === name && forms.includes(form));

export const areFormsOfOneName = (one: string, other: string) =>
  isFormOf(one, other) || isFormOf(other, one);
