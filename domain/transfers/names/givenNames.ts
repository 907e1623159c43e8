import { wordSet } from './words';

/** Common given names that are seldom surnames. They tell which end of a name is which. */
export const GIVEN_NAMES = wordSet(`
  achille ada adele adriana adriano agata agnese agnieszka agostino alberto aldo alessandra
  alessandro alessia alessio alexander alexandru alfonso alfredo alice alina amalia amedeo amelia
  ana andrea andreas andrei andrzej angela angelo anita anna annalisa annamaria anne antonella
  antonia antonietta antonino antonio arianna armando arturo assunta attilio augusto aurelia
  aurelio aurora barbara beatrice benedetta benedetto biagio bianca brigitte bruna calogero
  camilla camille carla carlo carlos carlotta carmela carmelo carmen carmine carola carolina
  caroline caterina catherine cecilia cesare chiara christina christine christoph cinzia ciro
  claire clara claudia claudio concetta cosimo costanza cristian cristina daniela daniele danilo
  daria dario davide debora diego dina dino domenico donatella dora edoardo egidio elda elena
  eleonora eliana elio elisa elisabeth elisabetta elsa elvira emanuela emanuele emilia emiliano
  emilio emily emma enrica enrico enzo erik erika ernesto ester ettore eugenio eva ezio fabiana
  fabio fabrizio fatima fausto federica federico fernando filippo filomena fiorella flavia flavio
  franca francesca francesco francisco francois fulvio gabriela gabriele gabriella gaetano gaia
  gemma gennaro georg gerardo giacomo giada giampaolo giancarlo gianfranco gianluca gianluigi
  gianmarco gianna gianni gilda gina ginevra gino giorgia giorgio giovanna giovanni giulia
  giuliana giulio giuseppe giuseppina gloria grazia graziella gregorio greta guido hans helena
  helene helga henrik iacopo ida ignazio ilaria ilenia ines ingrid ioan ioana ionut irene irina
  isabel isabella isabelle italo ivan ivana ivano ivo jacopo jan jana javier jean jessica joao
  johann johanna johannes john jorge jose josef juan julia jurgen karl katarzyna katia klaus
  krzysztof lara lars laura lea leonardo letizia lia lidia liliana lina linda lino lisa livia
  livio loredana lorena lorenza lorenzo loretta loris luana luca lucia luciana lucio lucrezia
  ludovica ludovico luigi luigia luis luisa lukas maddalena manuel manuela mara marcella marcello
  marco margherita margit maria mariana marianna marie marika marina mario marisa markus marta
  martina marzia massimiliano massimo matilde matteo matthias mattia maura maurizio michael
  michela michele miguel mihaela mihai milena mirco mirella miriam mirko monica monika nadia
  natalia nathalie niccolo nicola nicoletta nicolo nina nino noemi nora nunzia olga olivia orazio
  oreste oriana ornella osvaldo ottavio pablo paola paolo pasquale patrizia paula pedro petra
  philippe pia piera pierluigi piero pierpaolo pierre pietro pio piotr rachele raffaele raffaella
  rebecca remo renata renato riccardo rina rino rita roberta roberto rodolfo rosalba rosalia
  rosanna rosaria rosario rossella sabina sabine sabrina salvatore samuele sandra sandro sara
  sarah saverio sebastiano serena sergio silvana silvano silvia silvio simona sofia sonia sophie
  stefan stefania stefano susanna tania teresa tina tiziana tiziano tomasz tommaso tullio ugo
  umberto ursula valentina valeria vanessa vasile vera veronica vincenzo virginia vittoria
  vittorio viviana wanda wolfgang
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
  michael mike maicol
  catherine kathryn kate
  thomas tom
  sean shaun shawn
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
