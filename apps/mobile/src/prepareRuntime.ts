// An entry point imports this first: strings and schemas are set up as their modules load.
import "intl-pluralrules";
import "./zodConfig";
