-- Each server process polls for the notifications committed since its previous snapshot.
create index notifications_by_transaction on notifications (written_in) where not read;
